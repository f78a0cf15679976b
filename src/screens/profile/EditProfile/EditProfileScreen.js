import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  Caption,
  Card,
  DiscardGuard,
  ProfileFields,
  Screen,
  ScreenHeader,
  ScrollContent,
  showSuccessToast,
  SubmitButton,
  ValueRow,
} from '../../../components';
import { useCurrentUser, useProgramRules } from '../../../contexts/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { formatPhone } from '../../../utils/identifiers';
import { buildProfileDetails, createProfileSchema } from '../../../utils/profileForm';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { role, phone, name, businessName, pinCode, city } = useCurrentUser();
  const { textLimits } = useProgramRules();
  const updateProfile = useUpdateProfile();

  async function saveProfile(values) {
    await updateProfile.mutateAsync(buildProfileDetails(values));
    showSuccessToast(t('profile.saved'));
    navigation.popTo('Tabs');
  }

  const form = useForm({
    initialValues: { role, name, businessName: businessName ?? '', pinCode, city },
    validationSchema: createProfileSchema(textLimits),
    onSubmit: saveProfile,
  });

  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={t('common.save')} />}>
        <ScreenHeader title={t('profile.edit')} onBack={navigation.goBack} />
        <ScrollContent>
          <ProfileFields />
          <Card>
            <ValueRow label={t('fields.role')} value={t(`roles.${role}`)} />
            <ValueRow label={t('fields.phone')} value={formatPhone(phone)} />
          </Card>
          <Caption>{t('profile.fixedFields')}</Caption>
        </ScrollContent>
      </Screen>
      <DiscardGuard hasUnsavedInput={form.dirty} message={t('discard.changes')} />
    </FormikProvider>
  );
}
