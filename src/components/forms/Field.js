import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../theme';
import { AppText, Caption } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { ScrollToViewContext } from '../layout/ScrollContent';

export function ErrorText({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={20} color={COLORS.danger} />
      <AppText color={COLORS.danger} style={styles.errorMessage}>
        {message}
      </AppText>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. A new error scrolls into view. */
export function Field({ label, error, hint, style, children }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef(null);
  const isInvalid = Boolean(error);

  useEffect(() => {
    if (isInvalid) scrollToView?.(viewRef.current);
  }, [isInvalid, scrollToView]);

  return (
    <View ref={viewRef} style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorMessage: { flex: 1 },
});
