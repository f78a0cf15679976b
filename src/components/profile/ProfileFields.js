import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { FormTextField } from '../forms/FormTextField';

/** The editable fields of a form that is validated by `createProfileSchema`. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  return (
    <>
      <FormTextField
        name="name"
        label={t('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {values.role === 'dealer' ? (
        <FormTextField
          name="businessName"
          label={t('fields.businessName')}
          autoCapitalize="words"
        />
      ) : null}
      <View style={styles.columns}>
        <FormTextField
          name="pinCode"
          label={t('fields.pinCode')}
          inputMode="numeric"
          autoComplete="postal-code"
          style={styles.column}
        />
        <FormTextField
          name="city"
          label={t('fields.city')}
          autoCapitalize="words"
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
