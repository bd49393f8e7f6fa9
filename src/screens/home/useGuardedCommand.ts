import {
  IMMOBILIZE_BELOW_KMH,
  inServiceMode,
  type CommandType,
} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {useToast} from '../../components/toast/useToast';
import {useCarState} from '../../hooks/useCarState';
import {useCommand} from '../../hooks/useCommand';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useVehicle} from '../../hooks/useVehicle';
import {useInContact} from './useInContact';

/** A command with whatever has to come between the tap and the car. */
export function useGuardedCommand(type: CommandType) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const {clock, ownerCheck} = useServices();
  const vehicle = useVehicle();
  const command = useCommand(vehicle.id, type);
  const inContact = useInContact(vehicle.id);
  const startRefusal = useCarState(vehicle.id, state => {
    if (state?.immobilized) {
      return 'immobilized';
    }
    return state?.ignitionOn ? 'ignition_on' : null;
  });

  function refuse(detail: string) {
    toast({tone: 'danger', text: t(`commands.${type}.failed`), detail});
    return false;
  }

  const wording = (name: 'trunk' | 'start' | 'immobilize' | 'release') => ({
    title: t(`commands.confirm.${name}.title`),
    body: t(`commands.confirm.${name}.body`, {
      speed: format.speed(IMMOBILIZE_BELOW_KMH),
    }),
    confirmLabel: t(`commands.confirm.${name}.label`),
  });

  /** A start that the car would certainly refuse is refused here, without the question. */
  function mayStart() {
    if (inContact && startRefusal) {
      return refuse(t(`commands.errors.${startRefusal}`));
    }
    if (inServiceMode(vehicle, clock.now())) {
      return refuse(t('commands.errors.service_mode'));
    }
    const warning = t('commands.confirm.start.warning');
    return confirm({...wording('start'), icon: 'power', warning});
  }

  async function isOwner(name: 'immobilize' | 'release') {
    const result = await ownerCheck.confirm({
      title: t(`commands.ownerCheck.${name}`, {nickname: vehicle.nickname}),
      cancel: t('common.cancel'),
    });
    return result === 'no_screen_lock' || result === 'failed'
      ? refuse(t(`commands.ownerCheck.${result}`))
      : result === 'confirmed';
  }

  async function maySend() {
    switch (type) {
      case 'trunk':
        return confirm({...wording(type), icon: 'car-back'});
      case 'start':
        return mayStart();
      case 'immobilize':
        return (
          (await confirm({
            ...wording(type),
            icon: 'engine-off',
            tone: 'danger',
          })) && isOwner(type)
        );
      case 'release':
        return (
          (await confirm({...wording(type), icon: 'engine'})) && isOwner(type)
        );
      default:
        return true;
    }
  }

  return {...command, send: async () => (await maySend()) && command.send()};
}
