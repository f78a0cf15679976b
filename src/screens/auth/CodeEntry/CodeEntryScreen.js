import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  ErrorText,
  Icon,
  LinkButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  showSuccessToast,
} from '../../../components';
import { useRequestCode, useVerifyCode } from '../../../hooks/useAuth';
import { useCountdown } from '../../../hooks/useCountdown';
import { COLORS } from '../../../theme';
import { formatCountdown } from '../../../utils/dates';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatPhone } from '../../../utils/identifiers';
import { CODE_LENGTH, CodeInput } from './CodeInput';

export function CodeEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, resendAfterSeconds } = route.params;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [secondsUntilResend, restartCountdown] = useCountdown(resendAfterSeconds);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  function showError(error) {
    setErrorMessage(getErrorMessage(error));
    if (error.retryAfterSeconds) restartCountdown(error.retryAfterSeconds);
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    setErrorMessage(null);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) verifyCode.mutate({ phone, code }, { onError: showError });
    else setErrorMessage(t('fieldErrors.invalid_code'));
  }

  function resendCode() {
    requestCode.mutate(phone, {
      onError: showError,
      onSuccess: (result) => {
        restartCountdown(result.resendAfterSeconds);
        setErrorMessage(null);
        showSuccessToast(t('signIn.codeResent'));
      },
    });
  }

  const submitLabel = verifyCode.error?.isTransient ? t('common.retry') : t('signIn.verify');
  return (
    <Screen
      footer={<Button label={submitLabel} isLoading={verifyCode.isPending} onPress={submitCode} />}
    >
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollContent>
        <View>
          <AppText variant="headline" role="heading">
            {t('signIn.codeTitle')}
          </AppText>
          <Row isWrapping>
            <AppText color={COLORS.textMuted}>
              {t('signIn.codeSentTo', { phone: formatPhone(phone) })}
            </AppText>
            <LinkButton label={t('common.change')} onPress={navigation.goBack} />
          </Row>
        </View>
        <CodeInput isInvalid={Boolean(errorMessage)} onChange={changeCode} onSubmit={submitCode} />
        <ErrorText message={errorMessage} />
        {secondsUntilResend > 0 ? (
          <Row>
            <Icon name="timer-outline" size={20} color={COLORS.textMuted} />
            <AppText color={COLORS.textMuted}>
              {t('signIn.resendIn', { time: formatCountdown(secondsUntilResend) })}
            </AppText>
          </Row>
        ) : (
          <Button
            variant="outline"
            icon="refresh"
            label={t('signIn.resend')}
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
