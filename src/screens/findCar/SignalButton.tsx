import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useCommand} from '../../hooks/useCommand';

export function SignalButton({vehicleId}: {vehicleId: string}) {
  const {t} = useTranslation();
  const {send, pending, channel, blocked} = useCommand(vehicleId, 'locate');
  return (
    <>
      <Button
        icon="bullhorn-outline"
        label={t('commands.locate.name')}
        pending={pending}
        disabled={blocked !== null}
        onPress={send}
      />
      <Text variant="caption" tone={blocked ? 'caution' : 'neutral'} center>
        {t(
          blocked ? `commands.errors.${blocked}` : `findCar.channel.${channel}`,
        )}
      </Text>
    </>
  );
}
