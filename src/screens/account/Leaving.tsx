import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {Row} from '../../components/rows/Row';
import {Section} from '../../components/rows/Section';
import {useOutcomeToast} from '../../hooks/useOutcomeToast';
import {useAppSelector} from '../../hooks/useStore';
import {
  useDeleteAccountMutation,
  useSignOutMutation,
} from '../../store/api/sessionApi';
import type {Car} from '../../store/cars/carsSlice';

const useAnyCar = (test: (car: Car) => unknown) =>
  useAppSelector(({cars}) => Object.values(cars).some(test));

/** Signing out and deleting the account, each after a confirmation. */
export function Leaving() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showOutcome = useOutcomeToast();
  const holdsKey = useAnyCar(({key}) => key !== 'missing');
  const anyImmobilized = useAnyCar(
    ({state}) => state?.immobilized || state?.immobilizePending,
  );
  const [signOut, signingOut] = useSignOutMutation();
  const [deleteAccount, deleting] = useDeleteAccountMutation();

  async function askToSignOut() {
    const confirmed = await confirm({
      icon: 'logout',
      tone: holdsKey ? 'danger' : 'primary',
      title: t('account.signOut.title'),
      body: t('account.signOut.body'),
      warning: holdsKey ? t('account.signOut.warning') : undefined,
      confirmLabel: t('account.signOut.label'),
    });
    if (confirmed) {
      await showOutcome(signOut(), {failed: t('account.signOut.failed')});
    }
  }

  async function askToDelete() {
    const confirmed = await confirm({
      icon: 'account-remove',
      tone: 'danger',
      title: t('account.delete.title'),
      body: t('account.delete.body'),
      warning: anyImmobilized ? t('account.delete.immobilized') : undefined,
      confirmLabel: t('account.delete.confirm'),
    });
    if (confirmed) {
      await showOutcome(deleteAccount(), {
        done: t('account.delete.done'),
        failed: t('account.delete.failed'),
      });
    }
  }

  return (
    <Section>
      <Row
        icon="logout"
        tone="neutral"
        title={t('account.signOut.label')}
        pending={signingOut.isLoading}
        disabled={deleting.isLoading}
        onPress={askToSignOut}
      />
      <Row
        destructive
        icon="account-remove"
        title={t('account.delete.label')}
        pending={deleting.isLoading}
        disabled={signingOut.isLoading}
        onPress={askToDelete}
      />
    </Section>
  );
}
