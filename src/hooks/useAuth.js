import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../contexts/SessionContext';
import { requestSignInCode, revokeSession, verifySignInCode } from '../services/authService';

export function useRequestCode() {
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (phone) => requestSignInCode({ phone, language: i18n.language }),
  });
}

export function useVerifyCode() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess: ({ token }) => startSession(token),
  });
}

/** Ends the session on this phone even when the server cannot be reached. */
export function useSignOut() {
  const { endSession } = useSession();
  return useMutation({ mutationFn: revokeSession, onSettled: () => endSession() });
}
