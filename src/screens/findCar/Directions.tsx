import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Fact} from '../../components/map/Fact';
import {MapCard} from '../../components/map/MapCard';
import {
  compassPoint,
  coordinatesText,
  type CarPosition,
} from '../../components/map/position';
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
      {bearing !== null && (
        <Text variant="caption" tone="neutral" center>
          {t('findCar.northUp')}
        </Text>
      )}
    </View>
  );
}

interface Props {
  vehicleId: string;
  car: CarPosition;
}

export function Directions({vehicleId, car}: Props) {
  const {t} = useTranslation();
  const phone = usePhonePosition();
  const way = phone.position && wayToCar(phone.position, car);
  const coordinates = (
    <Fact label={t('map.coordinates')} value={coordinatesText(car)} />
  );

  // The dial has nothing to point from, but the map still shows where the car is.
  if (phone.status === 'no_permission' || phone.status === 'failed') {
    return (
      <>
        <PhoneNotice status={phone.status} />
        <MapCard vehicleId={vehicleId} />
        {coordinates}
      </>
    );
  }
  return (
    <>
      <View style={styles.middle}>
        <PositionBadge vehicleId={vehicleId} position={car} />
        <Dial way={way} />
        {way && <WayInWords {...way} />}
        {phone.status === 'locating' && <Locating />}
      </View>
      {coordinates}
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
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: {alignItems: 'center', gap: space.xs},
});
