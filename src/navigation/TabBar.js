import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, Icon, Touchable } from '../components';
import { COLORS, RADII, SPACING } from '../theme';

const TABS = {
  Home: { icon: 'home-variant', labelKey: 'tabs.home' },
  Requests: { icon: 'inbox-arrow-down', labelKey: 'tabs.requests' },
  Orders: { icon: 'clipboard-text', labelKey: 'tabs.orders' },
  Rewards: { icon: 'gift', labelKey: 'tabs.rewards' },
  Profile: { icon: 'account', labelKey: 'tabs.profile' },
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.primary : COLORS.textMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <FittedText variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
              {t(labelKey)}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  iconPill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  selectedIconPill: { backgroundColor: COLORS.primaryTint },
});
