import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Caption,
  FieldError,
  OptionCard,
  ProfileFields,
  Screen,
  ScreenHeader,
  ScrollContent,
  SubmitButton,
} from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { useSignOut } from '../../../hooks/useAuth';
import { useForm } from '../../../hooks/useForm';
import { useCreateProfile } from '../../../hooks/useProfile';
import { buildProfileDetails, createProfileSchema } from '../../../utils/profileForm';
import { ROLE_ICONS } from '../../../utils/roles';

const INITIAL_VALUES = { role: '', name: '', businessName: '', pinCode: '', city: '' };

export function RoleSetupScreen() {
  const { t, i18n } = useTranslation();
  const { textLimits } = useProgramRules();
  const createProfile = useCreateProfile();
  const signOut = useSignOut();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validationSchema: createProfileSchema(textLimits),
    onSubmit: (values) =>
      createProfile.mutateAsync({
        ...buildProfileDetails(values),
        role: values.role,
        language: i18n.language,
      }),
  });

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <SubmitButton label={t('common.save')} invalidMessage={t('errors.validation_failed')} />
        }
      >
        <ScreenHeader title={t('roleSetup.title')} />
        <ScrollContent>
          {Object.entries(ROLE_ICONS).map(([role, icon]) => (
            <OptionCard
              key={role}
              icon={icon}
              title={t(`roles.${role}`)}
              subtitle={t(`roleSetup.descriptions.${role}`)}
              maxSubtitleLines={0}
              isSelected={role === form.values.role}
              onPress={() => form.setFieldValue('role', role)}
            />
          ))}
          <FieldError message={form.errors.role} />
          <ProfileFields />
          <Caption>{t('roleSetup.roleIsFinal')}</Caption>
          <Button
            variant="text"
            isCompact
            label={t('roleSetup.useAnotherNumber')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}
