import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Caption,
  ConnectionBanner,
  DraftCards,
  Hero,
  IconButton,
  QueryPlaceholder,
  Row,
  Screen,
  ScrollContent,
} from '../../components';
import { useCurrentUser } from '../../contexts/AccountContext';
import { COLORS, RADII, SPACING } from '../../theme';
import { getFirstName, joinParts } from '../../utils/text';

const MAX_BADGE_COUNT = 9;

function NotificationBell({ unreadCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0 ? t('notifications.unreadLabel', { unreadCount }) : t('notifications.title')
      }
      isOnNavy
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 ? (
        <View style={styles.unreadBadge}>
          <AppText variant="captionStrong" color={COLORS.headerBackground} allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      ) : null}
    </IconButton>
  );
}

/** The greeting, bell and drafts that every role's dashboard has. */
export function DashboardLayout({ query, heroContent, children }) {
  const { t } = useTranslation();
  const { name, businessName, role, city } = useCurrentUser();

  const hero = (
    <Hero>
      <Row>
        <Avatar name={businessName ?? name} />
        <View style={styles.greeting}>
          <AppText variant="heading" role="heading" color={COLORS.textOnNavy} numberOfLines={2}>
            {businessName ?? t('dashboard.greeting', { name: getFirstName(name) })}
          </AppText>
          <Caption color={COLORS.textMutedOnNavy} numberOfLines={1}>
            {joinParts(t(`roles.${role}`), city)}
          </Caption>
        </View>
        <NotificationBell unreadCount={query.data?.unreadNotificationCount ?? 0} />
      </Row>
      {heroContent}
    </Hero>
  );

  return (
    <Screen hasHero>
      <ConnectionBanner query={query} />
      <ScrollContent hero={hero} onRefresh={query.refetch}>
        <DraftCards />
        {query.data ? children : <QueryPlaceholder query={query} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
  unreadBadge: {
    position: 'absolute',
    top: -2,
    right: -2,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
