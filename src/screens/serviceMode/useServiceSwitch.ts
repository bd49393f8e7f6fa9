import {useTranslation} from 'react-i18next';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {
  useEndServiceModeMutation,
  useStartServiceModeMutation,
} from '../../store/api/vehicleApi';

export function useServiceSwitch(vehicleId: string) {
  const {t} = useTranslation();
  const showOutcome = useOutcomeToast();
  const [start, starting] = useStartServiceModeMutation();
  const [end, ending] = useEndServiceModeMutation();
  return {
    pending: starting.isLoading || ending.isLoading,
    start: (minutes: number) =>
      showOutcome(start({vehicleId, minutes}), {
        done: t('serviceMode.started'),
        failed: t('serviceMode.notStarted'),
      }),
    end: () =>
      showOutcome(end({vehicleId}), {
        done: t('serviceMode.ended'),
        failed: t('serviceMode.notEnded'),
      }),
  };
}
