import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { restoreLanguage } from '../i18n/language';
import { LanguagePickScreen } from '../screens/auth/LanguagePick/LanguagePickScreen';
import { AccountGate } from './AccountGate';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator() {
  const { token } = useSession();
  const isRestoringCache = useIsRestoring();
  const [hasLanguage, setHasLanguage] = useState(undefined);
  const isReady = hasLanguage !== undefined && !isRestoringCache;

  useEffect(() => {
    restoreLanguage().then(setHasLanguage);
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!hasLanguage) return <LanguagePickScreen onDone={() => setHasLanguage(true)} />;
  return token ? <AccountGate /> : <SignInNavigator />;
}
