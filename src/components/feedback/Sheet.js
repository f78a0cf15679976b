import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsVisible } from '../../contexts/VisibilityContext';
import { useBackButton } from '../../hooks/useBackButton';
import { COLORS, RADII, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconTile } from '../basics/IconTile';
import { Button } from '../controls/Button';
import { useRegisterSheet } from './SheetHost';

// The library's default backdrop, background and handle have English accessibility labels.
function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while mounted. It renders `children` in a portal, so a form inside
 * it needs its own provider and its own state.
 */
export function Sheet({ icon, tone, title, message, closeLabel, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isVisible = useIsVisible();
  const modalRef = useRef(null);
  useBackButton(onClose);
  useRegisterSheet(isVisible);

  useEffect(() => Keyboard.dismiss(), [isVisible]);

  useEffect(() => {
    const { present, dismiss } = modalRef.current;
    present();
    // Otherwise a sheet that unmounts before its opening animation starts stays in the portal.
    return dismiss;
  }, []);

  // The closing animation outlasts an unmount, and by its end the owner may show another sheet.
  function handleDismiss() {
    const isMounted = modalRef.current !== null;
    if (isMounted) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      containerStyle={isVisible ? undefined : styles.hidden}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={isVisible ? SheetBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-hidden={!isVisible}
          style={[styles.content, { paddingBottom: SPACING.sm + insets.bottom }]}
        >
          <View style={styles.heading}>
            {icon ? <IconTile icon={icon} tone={tone} /> : null}
            <AppText variant="headline" role="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color={COLORS.textMuted} align="center">
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
          <Button variant="text" label={closeLabel ?? t('common.goBack')} onPress={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  // The sheet of a covered screen is clipped instead of closed, so that it keeps its input.
  hidden: { height: 0 },
  backdrop: { backgroundColor: COLORS.headerBackground },
  background: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: COLORS.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: SPACING.xs,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  heading: { alignItems: 'center', gap: SPACING.xs },
});
