import type {Vehicle} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {useToast} from '../../components/toast/useToast';
import {useThresholds} from '../../hooks/useThresholds';
import {thresholdLabels} from './signalWords';

interface Props {
  vehicle: Vehicle;
  onUndone(): void;
}

/** This phone's calibration, if it has one, and the way back from it. */
export function CalibrationResult({vehicle, onUndone}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {thresholds, calibrated, reset} = useThresholds(vehicle);

  async function undo() {
    const confirmed = await confirm({
      icon: 'restore',
      title: t('calibration.resetTitle'),
      body: t('calibration.resetBody'),
      confirmLabel: t('calibration.resetConfirm'),
    });
    if (confirmed) {
      reset();
      onUndone();
      toast({text: t('calibration.resetDone')});
    }
  }

  const openSettings = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Settings', params: {focus: 'proximityEnabled'}},
      {pop: true},
    );

  if (!calibrated) {
    return null;
  }
  return (
    <>
      {!vehicle.proximityEnabled && (
        <Notice
          tone="caution"
          icon="key-wireless"
          title={t('home.key.passive_off.title')}
          body={t('calibration.passiveOffBody')}
          action={{
            label: t('home.key.passive_off.fix'),
            onPress: openSettings,
          }}
        />
      )}
      <Section title={t('calibration.current')}>
        <Row {...thresholdLabels(t, 'unlockRssi', thresholds.unlockRssi)} />
        <Row {...thresholdLabels(t, 'lockRssi', thresholds.lockRssi)} />
        <Row
          icon="restore"
          tone="neutral"
          title={t('calibration.reset')}
          onPress={undo}
        />
      </Section>
    </>
  );
}
