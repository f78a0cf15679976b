import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import {
  AppText,
  Button,
  ConnectionBanner,
  FormTextField,
  Notice,
  Screen,
  ScrollContent,
  SubmitButton,
} from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { useRequestCode } from '../../../hooks/useAuth';
import { useForm } from '../../../hooks/useForm';
import { LANGUAGES, saveLanguage } from '../../../i18n/language';
import { COLORS } from '../../../theme';
import { parsePhone } from '../../../utils/identifiers';
import { phoneSchema } from '../../../utils/validation';
import { BrandHero } from '../BrandHero';

const validationSchema = object({ phone: phoneSchema });

export function PhoneEntryScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { wasRevoked } = useSession();
  const requestCode = useRequestCode();
  const otherLanguage = LANGUAGES.find(({ code }) => code !== i18n.language);

  async function sendCode(values) {
    const phone = parsePhone(values.phone);
    const { resendAfterSeconds } = await requestCode.mutateAsync(phone);
    navigation.navigate('CodeEntry', { phone, resendAfterSeconds });
  }

  const form = useForm({ initialValues: { phone: '' }, validationSchema, onSubmit: sendCode });

  return (
    <FormikProvider value={form}>
      <Screen hasHero footer={<SubmitButton label={t('signIn.sendCode')} />}>
        <ConnectionBanner />
        <ScrollContent hero={<BrandHero />}>
          <View>
            <AppText variant="headline" role="heading">
              {t('signIn.phoneTitle')}
            </AppText>
            <AppText color={COLORS.textMuted}>{t('signIn.phoneMessage')}</AppText>
          </View>
          {wasRevoked ? <Notice icon="logout" message={t('errors.unauthorized')} /> : null}
          <FormTextField
            name="phone"
            label={t('fields.phone')}
            prefix="+91"
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={form.submitForm}
          />
          <Button
            variant="text"
            icon="translate"
            isCompact
            label={otherLanguage.name}
            onPress={() => saveLanguage(otherLanguage.code)}
          />
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}
