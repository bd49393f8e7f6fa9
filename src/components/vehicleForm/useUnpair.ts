import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {errorText} from '../../i18n/errorText';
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
  const [send, {isLoading, originalArgs}] = useUnpairMutation();

  async function unpair({id, nickname}: Vehicle): Promise<void> {
    const refuse = (detail: string) =>
      toast({tone: 'danger', text: t('vehicles.unpair.failed'), detail});

    const {key, state} = selectCar(store.getState(), id);
    if (key === 'missing') {
      return refuse(t('errors.key_required'));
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
    if (!confirmed) {
      return;
    }
    const {error} = await send({vehicleId: id});
    if (error) {
      refuse(errorText(t, error));
    } else {
      toast({text: t('vehicles.unpair.done', {nickname})});
    }
  }

  return {unpair, pendingId: isLoading ? originalArgs?.vehicleId : undefined};
}
