import type {KeyHolder} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/rows/Row';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useRemovePhoneMutation} from '../../store/api/vehicleApi';

interface Props {
  holder: KeyHolder;
  isLast: boolean;
}

/** This phone has no remove button: it gives up its key by signing out. */
export function HolderRow({holder, isLast}: Props) {
  const {name, phoneId, platform, isThisPhone, lastUsedAt, pairedAt} = holder;
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showOutcome = useOutcomeToast();
  const ago = useFormat().ago(lastUsedAt ?? pairedAt, useNow(30_000));
  const [removePhone, {isLoading}] = useRemovePhoneMutation();

  async function remove() {
    const confirmed = await confirm({
      icon: 'cellphone-remove',
      tone: 'danger',
      title: t('phones.removeTitle', {name}),
      body: t('phones.removeBody'),
      warning: isLast ? t('phones.lastKey') : undefined,
      confirmLabel: t('common.remove'),
    });
    if (confirmed) {
      await showOutcome(removePhone({phoneId}), {
        done: t('phones.removed', {name}),
        failed: t('phones.notRemoved', {name}),
      });
    }
  }

  return (
    <Row
      icon={platform === 'ios' ? 'apple' : 'android'}
      tone={isThisPhone ? 'good' : 'primary'}
      title={name}
      value={isThisPhone ? t('phones.thisPhone') : undefined}
      detail={t(lastUsedAt ? 'phones.lastUsed' : 'phones.neverUsed', {ago})}
      pending={isLoading}
      trailing={
        !isThisPhone &&
        !isLoading && (
          <IconButton
            variant="outlined"
            icon="trash-can-outline"
            label={t('phones.remove', {name})}
            onPress={remove}
          />
        )
      }
    />
  );
}
