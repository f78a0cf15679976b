import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import logo from '../../assets/logo.svg';
import { AppText, Hero } from '../../components';
import { COLORS, SPACING } from '../../theme';

// The height that the content and footer below the hero need.
const CONTENT_HEIGHT = 480;

export function BrandHero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Hero style={[styles.hero, { minHeight: Math.max(height - CONTENT_HEIGHT, 0) }]}>
      <Image source={logo} alt="" style={styles.logo} />
      <View>
        <AppText variant="headline" color={COLORS.textOnNavy} align="center">
          {t('brand.name')}
        </AppText>
        <AppText color={COLORS.textMutedOnNavy} align="center">
          {t('brand.tagline')}
        </AppText>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  logo: { width: 76, height: 76 },
});
