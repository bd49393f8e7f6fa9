import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Lead} from '../../components/page/Lead';
import {Screen} from '../../components/page/Screen';
import {useScrollReset} from '../../hooks/useScrollReset';
import {useThresholds} from '../../hooks/useThresholds';
import {useVehicle} from '../../hooks/useVehicle';
import {CALIBRATION_MS} from '../../key/calibration';
import {AttemptView} from './AttemptView';
import {AtTheDoor} from './AtTheDoor';
import {CalibrationResult} from './CalibrationResult';
import {NoLinkNotice} from './NoLinkNotice';
import {SignalMeter} from './SignalMeter';
import {useCalibration} from './useCalibration';

export function CalibrationScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicle = useVehicle();
  const {calibrated} = useThresholds(vehicle);
  const {attempt, connected, start, clear} = useCalibration(vehicle);
  const running = attempt !== null && 'secondsLeft' in attempt;
  const done = attempt?.stage === 'done';
  const scrollRef = useScrollReset(attempt?.stage);

  function mainAction() {
    if (running) {
      const label = t('common.cancel');
      return {label, onPress: clear, variant: 'secondary' as const};
    }
    if (done) {
      return {label: t('common.done'), onPress: navigation.goBack};
    }
    const label = t(`calibration.${calibrated || attempt ? 'again' : 'start'}`);
    return {label, onPress: start, disabled: !connected};
  }

  return (
    <Screen
      title={t('calibration.title')}
      subtitle={vehicle.nickname}
      scrollRef={scrollRef}
      footer={<Button {...mainAction()} />}>
      {!connected && !done && <NoLinkNotice vehicle={vehicle} />}
      {attempt ? (
        <AttemptView attempt={attempt} />
      ) : (
        <Lead
          grow
          title={t('calibration.heading')}
          body={t('calibration.why', {seconds: CALIBRATION_MS / 1000})}>
          <AtTheDoor />
        </Lead>
      )}
      {!done && <SignalMeter vehicleId={vehicle.id} />}
      {!running && <CalibrationResult vehicle={vehicle} onUndone={clear} />}
    </Screen>
  );
}
