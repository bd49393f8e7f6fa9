import {isOverLimit} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NoStreets} from '../../../components/map/NoStreets';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {space} from '../../../theme';
import {momentAt} from './timeline';
import {usePlayhead, type PlaybackProps} from './usePlayer';

/** Each text keeps to one line, or the sheet would jump as they change. */
export function Readout({
  player,
  timeline,
  tiles,
}: PlaybackProps & {tiles: boolean}) {
  const {t} = useTranslation();
  const format = useFormat();
  const moment = usePlayhead(player, ({atMs}) => momentAt(timeline, atMs));
  const over = isOverLimit(moment);
  const speed = format.speed(moment.speedKmh);
  const limit = format.speed(moment.limitKmh);
  // Rounded, a speed that is over the limit can read the same as the limit.
  const excess = speed === limit ? 'playback.justOver' : 'playback.overLimit';
  return (
    <View>
      <View style={styles.row}>
        <Text
          variant="display"
          tone={over ? 'danger' : undefined}
          style={styles.digits}>
          {speed}
        </Text>
        <View style={styles.aside}>
          <Text variant="strong" {...oneLine}>
            {format.exactTime(moment.t)}
          </Text>
          <Text variant="label" tone={over ? 'danger' : 'neutral'} {...oneLine}>
            {t(over ? excess : 'playback.limit', {limit})}
          </Text>
        </View>
      </View>
      {!tiles && <NoStreets at={moment} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  aside: {flex: 1},
  digits: {fontVariant: ['tabular-nums'], textAlign: 'right'},
});

const oneLine = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  style: styles.digits,
};
