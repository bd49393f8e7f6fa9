import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Fact} from '../../components/map/Fact';
import {coordinatesText, type CarPosition} from '../../components/map/position';
import {useCarMotion} from '../../hooks/useCarState';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useVehicle} from '../../hooks/useVehicle';

export function LiveDetails({car}: {car: CarPosition}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow(1000);
  const contactAt = useCarMotion(useVehicle().id, state => state?.updatedAt);
  return (
    <>
      <Fact label={t('map.lastFix')} value={format.ago(car.fixAt, now)} />
      <Fact
        label={t('map.lastContact')}
        value={format.ago(contactAt ?? car.fixAt, now)}
      />
      <Fact label={t('map.coordinates')} value={coordinatesText(car)} />
      <Button
        icon="compass-outline"
        label={t('findCar.title')}
        onPress={() => navigation.navigate('FindCar')}
      />
    </>
  );
}
