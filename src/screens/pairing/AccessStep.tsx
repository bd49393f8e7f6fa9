import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Lead} from '../../components/page/Lead';
import {Scene} from '../../components/page/Scene';
import {Screen} from '../../components/page/Screen';
import {PermissionList} from '../../components/PermissionList';
import {useAskInTurn} from '../../hooks/useAskInTurn';
import {usePermissions} from '../../hooks/usePermissions';

/** Pairing goes on without location. */
const WANTED = ['bluetooth', 'location'] as const;

export function AccessStep() {
  const {t} = useTranslation();
  const {statuses, allow} = usePermissions();
  const {ask, asking} = useAskInTurn(WANTED);
  const blocked = statuses.bluetooth === 'blocked';
  const words = blocked ? 'blocked' : 'access';
  return (
    <Screen
      title={t('pairing.title')}
      footer={
        <Button
          label={t(blocked ? 'common.openSettings' : 'common.continue')}
          pending={asking}
          onPress={blocked ? () => allow('bluetooth') : ask}
        />
      }>
      <Lead
        title={t(`pairing.${words}.title`)}
        body={t(`pairing.${words}.body`)}>
        <Scene icon="bluetooth" tone={blocked ? 'caution' : 'primary'} />
      </Lead>
      <PermissionList names={WANTED} />
    </Screen>
  );
}
