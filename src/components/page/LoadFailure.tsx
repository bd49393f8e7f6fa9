import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {errorText} from '../../i18n/errorText';
import {toFailure} from '../../store/failure';
import {EmptyState} from './EmptyState';

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const expired = useSession().status === 'expired';
  const offline = toFailure(error).code === 'unreachable';

  if (expired && !offline) {
    return (
      <EmptyState
        icon="account-clock"
        tone="caution"
        title={t('home.expired.title')}
        body={t('common.expiredBody')}
        action={{
          label: t('home.expired.fix'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  const action = {label: t('common.retry'), onPress: onRetry};
  return offline ? (
    <EmptyState
      icon="wifi-off"
      tone="neutral"
      title={t('common.noConnection')}
      body={t('common.offlineBody')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-outline"
      tone="caution"
      title={t('common.loadFailed')}
      body={errorText(t, error)}
      action={action}
    />
  );
}
