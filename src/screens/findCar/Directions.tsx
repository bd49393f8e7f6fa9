import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  compassPoint,
  coordinatesText,
  type CarPosition,
} from '../../components/map/position';
import {Card} from '../../components/Card';
import {PositionBadge} from '../../components/map/PositionBadge';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {usePhonePosition} from '../../hooks/usePhonePosition';
import {space} from '../../theme';
import {Dial} from './Dial';
import {PhoneNotice} from './PhoneNotice';
import {wayToCar, type Way} from './wayToCar';

function WayInWords({metres, bearing}: Way) {
  const {t} = useTranslation();
  const range = useFormat().range(metres);
  return (
    <View accessible style={styles.words}>
      <Text variant="display" center>
        {bearing === null ? t('findCar.within', {range}) : range}
      </Text>
      <Text variant="strong" center>
        {bearing === null
          ? t('findCar.tooClose')
          : t(`findCar.direction.${compassPoint(bearing)}`, {degrees: bearing})}
      </Text>
      <Text variant="caption" tone="neutral" center>
        {t('findCar.northUp')}
      </Text>
    </View>
  );
}

interface Props {
  vehicleId: string;
  car: CarPosition;
}

export function Directions({vehicleId, car}: Props) {
  const phone = usePhonePosition();
  const way = phone.position && wayToCar(phone.position, car);
  return (
    <>
      <Card style={styles.place}>
        <PositionBadge vehicleId={vehicleId} position={car} />
        <Text variant="label" tone="neutral" selectable>
          {coordinatesText(car)}
        </Text>
      </Card>
      <PhoneNotice status={phone.status} />
      <View style={styles.middle}>
        <Dial way={way} />
        {way && <WayInWords {...way} />}
        {phone.status === 'locating' && <Locating />}
      </View>
    </>
  );
}

function Locating() {
  const {t} = useTranslation();
  return (
    <View style={styles.words}>
      <Skeleton width={120} height={38} />
      <Text tone="neutral" center>
        {t('map.phone.locating')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
  middle: {flexGrow: 1, justifyContent: 'center', gap: space.md},
  words: {alignItems: 'center', gap: space.xs},
});
