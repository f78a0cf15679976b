import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme';
import { AppText, Caption } from '../basics/AppText';
import { IconButton } from '../controls/IconButton';
import { ConnectionBanner } from '../feedback/ConnectionBanner';

/** `query` is the screen's main query, whose age the connection banner shows. */
export function ScreenHeader({ title, subtitle, action, query, onBack }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.side}>
          {onBack ? (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          ) : null}
        </View>
        <View style={styles.titles}>
          {title ? (
            <AppText variant="title" role="heading" align="center" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <Caption align="center" numberOfLines={1}>
              {subtitle}
            </Caption>
          ) : null}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
      <ConnectionBanner query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  side: { width: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  titles: { flex: 1 },
});
