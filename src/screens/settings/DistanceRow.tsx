import {
  DEFAULT_SETTINGS,
  LOCK_RSSI,
  UNLOCK_RSSI,
  type Thresholds,
} from '@fobless/protocol';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SliderRow} from '../../components/rows/SliderRow';
import {Text} from '../../components/Text';
import {useThresholds} from '../../hooks/useThresholds';
import {useVehicle} from '../../hooks/useVehicle';
import {space} from '../../theme';
import {signalText, thresholdLabels} from '../calibration/signalWords';
import {SignalMark} from './LiveSignal';
import {moveThreshold, type SettingsValues} from './settingsValues';

const RANGES = {unlockRssi: UNLOCK_RSSI, lockRssi: LOCK_RSSI};
/** About three times the usual distance. */
const RISKY_DB = 10;

/** Signal strength gives no true metres, so a distance is told against the usual one. */
function wordFor(offsetDb: number, calibrated: boolean) {
  if (offsetDb === 0) {
    return calibrated ? 'calibrated' : 'standard';
  }
  return offsetDb > 0 ? 'nearer' : 'farther';
}

interface Props {
  name: keyof Thresholds;
  disabled: boolean;
}

/** The track runs from near to far, which is from a strong signal to a weak one. */
export function DistanceRow({name, disabled}: Props) {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext<SettingsValues>();
  const {thresholds, calibrated} = useThresholds(useVehicle());
  const rssi = values[name];
  const range = RANGES[name];
  const usual = (calibrated ? thresholds : DEFAULT_SETTINGS)[name];
  const word = t(`settings.distance.${wordFor(rssi - usual, calibrated)}`);
  return (
    <SliderRow
      {...thresholdLabels(t, name, rssi)}
      valueText={word}
      spokenValue={t('settings.distance.spoken', {
        word,
        signal: signalText(t, rssi),
      })}
      value={-rssi}
      min={-range.max}
      max={-range.min}
      ends={[t('settings.distance.nearer'), t('settings.distance.farther')]}
      disabled={disabled}
      onChange={far =>
        setValues(now => ({...now, ...moveThreshold(now, name, -far)}), false)
      }>
      <SignalMark {...range} />
      {name === 'unlockRssi' && usual - rssi > RISKY_DB && (
        <Text variant="caption" tone="caution" style={styles.warning}>
          {t('settings.distance.farWarning')}
        </Text>
      )}
    </SliderRow>
  );
}

const styles = StyleSheet.create({warning: {marginTop: space.sm}});
