import type {Command, CommandType} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/toast/useToast';
import {
  selectBlocker,
  selectChannel,
  selectPending,
} from '../store/cars/selectors';
import {sendCommand} from '../store/cars/keyThunks';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

/** One command's button: whether it can be sent, and a `send` that tells the owner how it went. */
export function useCommand(vehicleId: string, type: CommandType) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();

  async function send(): Promise<Command | null> {
    haptics.play('tap');
    const command = await dispatch(sendCommand(vehicleId, type));
    if (command?.status === 'acked') {
      toast({text: t(`commands.${type}.done`)});
    } else if (command?.status === 'timeout') {
      toast({
        tone: 'caution',
        icon: 'timer-sand-complete',
        text: t('commands.timeout.title', {name: t(`commands.${type}.name`)}),
        detail: t('commands.timeout.detail'),
      });
    } else if (command) {
      toast({
        tone: 'danger',
        text: t(`commands.${type}.failed`),
        detail: t(`commands.errors.${command.error ?? 'rejected'}`),
      });
    }
    return command;
  }

  return {
    send,
    pending: useAppSelector(state => selectPending(state, vehicleId, type)),
    channel: useAppSelector(state => selectChannel(state, vehicleId)),
    blocked: useAppSelector(state => selectBlocker(state, vehicleId, type)),
  };
}
