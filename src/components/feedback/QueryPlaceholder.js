import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('connection.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Stands in for the content of a query that has no data: offline, failed or loading. */
export function QueryPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('connection.notCachedTitle')}
        message={t('connection.notCachedMessage')}
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonCards />
  );
}
