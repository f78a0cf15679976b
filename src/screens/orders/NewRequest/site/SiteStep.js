import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '../../../../components';
import { styles } from '../styles';
import { PreferredDateField } from './PreferredDateField';
import { ProjectNameField } from './ProjectNameField';
import { SitePinField } from './SitePinField';

export function SiteStep({ onOpenMap }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();

  // The chosen dealer may not serve another PIN code.
  function changePinCode(pinCode) {
    setValues({ ...values, pinCode, dealer: null });
  }

  return (
    <>
      <SitePinField onOpenMap={onOpenMap} />
      <FormTextField
        name="address"
        label={t('fields.address')}
        placeholder={t('newRequest.addressExample')}
        autoComplete="street-address"
        multiline
      />
      <View style={styles.columns}>
        <FormTextField
          name="pinCode"
          label={t('fields.pinCode')}
          inputMode="numeric"
          style={styles.pinCodeField}
          onChangeText={changePinCode}
        />
        <PreferredDateField />
      </View>
      <ProjectNameField />
    </>
  );
}
