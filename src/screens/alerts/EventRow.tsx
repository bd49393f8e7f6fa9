import {isUrgent, type VehicleEvent} from '@fobless/protocol';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {Icon} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useOpenEvent} from '../../hooks/useOpenEvent';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useAppDispatch} from '../../hooks/useStore';
import {describeEvent} from '../../store/alerts/describeEvent';
import {markRead} from '../../store/api/eventApi';
import {radius, space, TARGET, useTheme} from '../../theme';

export const EventRow = memo(({event}: {event: VehicleEvent}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const open = useOpenEvent();
  const showOutcome = useOutcomeToast();
  const {tones} = useTheme();
  const {title, detail} = describeEvent(t, event, format.distanceUnit);
  const time = format.time(event.at);
  const mark = tones[isUrgent(event.type) ? 'danger' : 'accent'].vivid;

  return (
    <View>
      <Card
        testID="event"
        accessibilityHint={t('alerts.openHint')}
        onPress={() => open(event)}
        style={[styles.card, !event.read && {borderColor: mark}]}>
        <IconDisc {...EVENT_LOOKS[event.type]} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" tone="neutral">
              {time}
            </Text>
          </View>
          <Text variant="caption" tone="neutral">
            {detail}
          </Text>
        </View>
        {event.read && (
          <View style={styles.end}>
            <Icon name="chevron-right" tone="neutral" />
          </View>
        )}
      </Card>
      {!event.read && (
        <Touchable
          haptic
          aria-label={t('alerts.markOneRead', {title, time})}
          onPress={() =>
            showOutcome(dispatch(markRead(event)), {
              failed: t('alerts.notMarked'),
            })
          }
          style={styles.end}>
          <View style={[styles.dot, {backgroundColor: mark}]} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: TARGET,
  },
  words: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: {maxWidth: '100%'},
  end: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {width: 10, height: 10, borderRadius: radius.round},
});
