import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useUnpairMutation} from '../../store/api/vehicleApi';
import {selectCar} from '../../store/cars/selectors';
import type {State} from '../../store/slices';
import {useConfirm} from '../confirm/useConfirm';
import {useToast} from '../toast/useToast';

/** Asks, unpairs, and shows the outcome. */
export function useUnpair() {
  const {t} = useTranslation();
  const store = useStore<State>();
  const confirm = useConfirm();
  const toast = useToast();
  const showOutcome = useOutcomeToast();
  const [send, {isLoading, originalArgs}] = useUnpairMutation();

  async function unpair({id, nickname}: Vehicle): Promise<void> {
    const failed = t('vehicles.unpair.failed');
    const {key, state} = selectCar(store.getState(), id);
    if (key === 'missing') {
      toast({tone: 'danger', text: failed, detail: t('errors.key_required')});
      return;
    }
    const stranded = state?.immobilized || state?.immobilizePending;
    const confirmed = await confirm({
      icon: 'link-variant-off',
      tone: 'danger',
      title: t('vehicles.unpair.title', {nickname}),
      body: t('vehicles.unpair.body'),
      warning: stranded ? t('vehicles.unpair.immobilized') : undefined,
      confirmLabel: t('vehicles.unpair.confirm'),
    });
    if (confirmed) {
      const done = t('vehicles.unpair.done', {nickname});
      await showOutcome(send({vehicleId: id}), {done, failed});
    }
  }

  return {unpair, pendingId: isLoading ? originalArgs?.vehicleId : undefined};
}
