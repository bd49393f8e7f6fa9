import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {PassiveEntryRow} from '../../components/vehicleForm/Fields';
import {DistanceRow} from './DistanceRow';
import {SignalRow} from './LiveSignal';
import type {SettingsValues} from './settingsValues';

export function PhoneKeySettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calibrated} = useFormikContext<SettingsValues>().values;
  return (
    <Section
      title={t('settings.phoneKey')}
      note={t(`settings.distance.${calibrated ? 'ofPhone' : 'ofVehicle'}`)}>
      <PassiveEntryRow />
      <DistanceRow name="unlockRssi" />
      <DistanceRow name="lockRssi" />
      <SignalRow />
      <Row
        icon="tune-variant"
        tone="accent"
        title={t('settings.calibrate')}
        detail={t(`settings.${calibrated ? 'calibrated' : 'calibrate'}Detail`)}
        onPress={() => navigation.navigate('Calibration')}
      />
    </Section>
  );
}
