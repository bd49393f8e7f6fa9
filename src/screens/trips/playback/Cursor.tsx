import {isOverLimit} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {useFormat} from '../../../hooks/useFormat';
import {makeStyles, radius} from '../../../theme';
import {lengthMs, momentAt} from './timeline';
import {usePlayhead, type PlaybackProps} from './usePlayer';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const SCREEN_READER_STEPS = 25;
const KNOB = 16;

/** The playhead on the graph. To a screen reader it is a slider that says speed and time. */
export function Cursor({
  player,
  timeline,
  width,
}: PlaybackProps & {width: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const atMs = usePlayhead(player, now => now.atMs);
  const moment = momentAt(timeline, atMs);
  const share = atMs / (lengthMs(timeline) || 1);

  const step = ({nativeEvent: {actionName}}: AccessibilityActionEvent) => {
    const direction = actionName === 'increment' ? 1 : -1;
    player.seek(atMs + (direction * player.lengthMs) / SCREEN_READER_STEPS);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('playback.scrubber')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={t(
        isOverLimit(moment) ? 'playback.readingOver' : 'playback.reading',
        {
          speed: format.speed(moment.speedKmh),
          time: format.exactTime(moment.t),
        },
      )}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={step}
      style={StyleSheet.absoluteFill}>
      <View style={[styles.cursor, {transform: [{translateX: share * width}]}]}>
        <View style={styles.needle} />
        <View style={styles.knob} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: -KNOB / 2,
    left: -KNOB / 2,
    alignItems: 'center',
  },
  needle: {flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.text},
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
