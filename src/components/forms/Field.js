import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '../../contexts/ScreenContext';
import { COLORS, SPACING } from '../../theme';
import { AppText, Caption } from '../basics/AppText';
import { Icon } from '../basics/Icon';

export function ErrorText({ ref, message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View ref={ref} accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={20} color={COLORS.danger} />
      <AppText color={COLORS.danger} style={styles.errorMessage}>
        {message}
      </AppText>
    </View>
  );
}

/** The error of a form field, which scrolls into view when it appears. */
export function FieldError({ message }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef(null);
  const hasMessage = Boolean(message);

  useEffect(() => {
    if (hasMessage) scrollToView?.(viewRef.current);
  }, [hasMessage, scrollToView]);

  return <ErrorText ref={viewRef} message={message} />;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorMessage: { flex: 1 },
});
