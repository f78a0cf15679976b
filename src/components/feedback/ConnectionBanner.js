import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { COLORS, SPACING } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { Caption } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { LinkButton } from '../controls/LinkButton';

/** Appears while the phone is offline, or when `query` shows cached data after a failed refetch. */
export function ConnectionBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasRefetchFailed = query?.isRefetchError && !query.isFetching;
  if (isOnline && !hasRefetchFailed) return null;

  const message = joinParts(
    isOnline ? t('connection.refreshFailed') : t('connection.offline'),
    query?.data && t('connection.lastUpdated', { time: formatDateTime(query.dataUpdatedAt) }),
  );
  return (
    <View aria-live="polite" collapsable={false} style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} color={COLORS.textOnNavy} />
      <Caption color={COLORS.textOnNavy} style={styles.message}>
        {message}
      </Caption>
      {isOnline ? (
        <LinkButton label={t('common.retry')} color={COLORS.accent} onPress={query.refetch} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.text,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
