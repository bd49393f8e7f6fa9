import {distanceM, type LatLon} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CloudChip} from '../../components/CloudChip';
import {Figures} from '../../components/map/Figures';
import {NoStreets} from '../../components/map/NoStreets';
import {
  compassPoint,
  headingOf,
  type CarPosition,
} from '../../components/map/position';
import {PositionBadge} from '../../components/map/PositionBadge';
import {StillUpdating} from '../../components/map/StillUpdating';
import {useFreshness} from '../../components/map/useFreshness';
import {Text} from '../../components/Text';
import {useCarMotion} from '../../hooks/useCarState';
import {useFormat} from '../../hooks/useFormat';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';

interface Props {
  car: CarPosition;
  phone?: LatLon;
  tiles: boolean;
}

export function LiveSummary({car, phone, tiles}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, nickname} = useVehicle();
  const heading = useCarMotion(id, headingOf);
  const {current} = useFreshness(id, car);
  return (
    <>
      <View style={styles.lead}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {nickname}
        </Text>
        <View style={styles.chips}>
          <PositionBadge vehicleId={id} position={car} tiles={tiles} />
          <CloudChip vehicleId={id} />
        </View>
        {!tiles && (
          <>
            <NoStreets at={car} />
            <StillUpdating vehicleId={id} position={car} />
          </>
        )}
      </View>
      <Figures
        items={[
          {
            label: t(current ? 'map.speed' : 'map.lastSpeed'),
            value: format.speed(car.speedKmh),
          },
          {
            label: t('map.heading'),
            value:
              heading === null
                ? t('map.parked')
                : t(`map.compass.${compassPoint(heading)}`),
          },
          {
            label: t('map.fromYou'),
            value: phone
              ? format.range(distanceM(phone, car))
              : t('map.unknown'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lead: {gap: space.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
