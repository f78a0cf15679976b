import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsVisible } from '../contexts/VisibilityContext';

/** While the caller is visible, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress) {
  const isVisible = useIsVisible();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible]);
}
