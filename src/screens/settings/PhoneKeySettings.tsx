import {DEFAULT_SETTINGS} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {PassiveEntryRow} from '../../components/vehicleForm/Fields';
import {DistanceRow} from './DistanceRow';
import {SignalRow} from './LiveSignal';
import {thresholdsOf, type SettingsValues} from './settingsValues';

const DEFAULTS = thresholdsOf(DEFAULT_SETTINGS);

export function PhoneKeySettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {values, setValues} = useFormikContext<SettingsValues>();
  const {calibrated} = values;
  return (
    <Section
      title={t('settings.phoneKey')}
      note={t(`settings.distance.${calibrated ? 'ofPhone' : 'ofVehicle'}`)}>
      <PassiveEntryRow />
      <DistanceRow name="unlockRssi" />
      <DistanceRow name="lockRssi" />
      {!calibrated && !shallowEqual(thresholdsOf(values), DEFAULTS) && (
        <Button
          variant="plain"
          icon="restore"
          label={t('settings.distance.reset')}
          onPress={() => setValues({...values, ...DEFAULTS}, false)}
        />
      )}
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
