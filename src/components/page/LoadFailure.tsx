import {useTranslation} from 'react-i18next';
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
  const action = {label: t('common.retry'), onPress: onRetry};
  return toFailure(error).code === 'unreachable' ? (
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
