import {DEFAULT_SETTINGS} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {NoKeyNotice, useLacksKey} from '../../components/NoKeyNotice';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {PassiveEntryRow} from '../../components/vehicleForm/Fields';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';
import {DistanceRow} from './DistanceRow';
import {SignalRow} from './LiveSignal';
import {thresholdsOf, type SettingsValues} from './settingsValues';

const DEFAULTS = thresholdsOf(DEFAULT_SETTINGS);

export function PhoneKeySettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {values, setValues} = useFormikContext<SettingsValues>();
  const {calibrated} = values;
  const vehicle = useVehicle();
  const lacksKey = useLacksKey(vehicle);
  const fixed = lacksKey || !values.proximityEnabled;
  const moved = !calibrated && !shallowEqual(thresholdsOf(values), DEFAULTS);
  return (
    <Section
      title={t('settings.phoneKey')}
      note={t(`settings.distance.${calibrated ? 'ofPhone' : 'ofVehicle'}`)}>
      {lacksKey && (
        <View style={styles.notice}>
          <NoKeyNotice vehicle={vehicle} body={t('settings.needsKey')} />
        </View>
      )}
      <PassiveEntryRow disabled={lacksKey} />
      <DistanceRow name="unlockRssi" disabled={fixed} />
      <DistanceRow name="lockRssi" disabled={fixed} />
      {moved && !lacksKey && (
        <Button
          variant="plain"
          icon="restore"
          label={t('settings.distance.reset')}
          onPress={() => setValues({...values, ...DEFAULTS}, false)}
        />
      )}
      {!lacksKey && <SignalRow />}
      <Row
        icon="tune-variant"
        tone="accent"
        title={t('calibration.title')}
        detail={t(`settings.${calibrated ? 'calibrated' : 'calibrate'}Detail`)}
        onPress={() => navigation.navigate('Calibration')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({notice: {padding: space.sm}});
