import type {Vehicle} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconDisc} from '../../components/IconDisc';
import {Lead} from '../../components/page/Lead';
import {Screen} from '../../components/page/Screen';
import {PermissionList} from '../../components/PermissionList';
import {POCKET_PERMISSIONS, useAskInTurn} from '../../hooks/useAskInTurn';

interface Props {
  vehicle: Vehicle;
  onDone(): void;
}

export function PocketStep({vehicle: {nickname}, onDone}: Props) {
  const {t} = useTranslation();
  const {ask, asking} = useAskInTurn(POCKET_PERMISSIONS);
  return (
    <Screen
      title={t('pairing.title')}
      footer={
        <Button
          label={t('common.continue')}
          pending={asking}
          onPress={() => ask().then(onDone)}
        />
      }>
      <Lead
        title={t('pairing.joined.title')}
        body={t('pairing.joined.body', {nickname})}>
        <IconDisc icon="check-bold" tone="good" size={64} />
      </Lead>
      <PermissionList names={POCKET_PERMISSIONS} />
    </Screen>
  );
}
