import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {useUnpair} from '../../components/vehicleForm/useUnpair';
import {useVehicle} from '../../hooks/useVehicle';
import {useServiceEnd} from '../serviceMode/useServiceEnd';

/** Not part of the form, so a keystroke or a slider's step does not draw it again. */
export const MoreSettings = memo(() => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const vehicle = useVehicle();
  const serviceEnd = useServiceEnd(vehicle);
  const {unpair, pendingId} = useUnpair();
  return (
    <>
      <Section title={t('settings.more')}>
        <Row
          icon="cellphone-key"
          title={t('phones.title')}
          detail={t('settings.phonesDetail')}
          onPress={() => navigate('Phones')}
        />
        <Row
          icon="wrench"
          tone="caution"
          title={t('serviceMode.title')}
          detail={
            serviceEnd
              ? t('settings.serviceOnDetail', {time: serviceEnd})
              : t('settings.serviceDetail')
          }
          onPress={() => navigate('ServiceMode')}
        />
        <Row
          icon="account"
          tone="accent"
          title={t('account.title')}
          detail={t('settings.accountDetail')}
          onPress={() => navigate('Account')}
        />
      </Section>
      <Section>
        <Row
          destructive
          icon="link-variant-off"
          title={t('settings.unpair')}
          pending={pendingId === vehicle.id}
          onPress={() => unpair(vehicle)}
        />
      </Section>
    </>
  );
});
