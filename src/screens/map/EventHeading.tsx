import type {VehicleEvent} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {describeEvent} from '../../store/alerts/describeEvent';
import {space} from '../../theme';

export function EventHeading({event}: {event: VehicleEvent}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const {title, detail} = describeEvent(t, event, format.distanceUnit);
  return (
    <View style={styles.row}>
      <IconDisc {...EVENT_LOOKS[event.type]} size={44} />
      <View style={styles.words}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!!detail && <Text>{detail}</Text>}
        <Text variant="caption" tone="neutral">
          {format.dateTime(event.at, now)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  words: {flex: 1, gap: 2},
});
