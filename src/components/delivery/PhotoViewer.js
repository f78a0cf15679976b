import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { COLORS, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';

/** Shows `sources[index]` on the whole screen. `children` are actions on that photo. */
export function PhotoViewer({ sources, index, onIndexChange, onClose, children }) {
  const { t } = useTranslation();
  useBackButton(onClose);

  function moveIndex(offset) {
    onIndexChange((index + offset + sources.length) % sources.length);
  }

  return (
    <SafeAreaView style={styles.viewer}>
      <StatusBar style="light" />
      <Row style={styles.toolbar}>
        <IconButton icon="close" label={t('common.close')} isOnNavy onPress={onClose} />
        <AppText variant="heading" role="heading" color={COLORS.textOnNavy} style={styles.title}>
          {t('photos.position', { position: index + 1, total: sources.length })}
        </AppText>
        {sources.length > 1 ? (
          <>
            <IconButton
              icon="chevron-left"
              label={t('photos.previous')}
              isOnNavy
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('photos.next')}
              isOnNavy
              onPress={() => moveIndex(1)}
            />
          </>
        ) : null}
      </Row>
      <Image
        source={sources[index]}
        alt={t('photos.description')}
        contentFit="contain"
        style={styles.photo}
      />
      <Row style={styles.toolbar}>{children}</Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.text },
  toolbar: { padding: SPACING.lg },
  title: { flex: 1 },
  photo: { flex: 1 },
});
