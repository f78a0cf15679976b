import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '../../../../components';
import { CopiedPinWarning } from '../CopiedPinWarning';
import { styles } from '../styles';
import { PreferredDateField } from './PreferredDateField';
import { ProjectNameField } from './ProjectNameField';
import { SitePinField } from './SitePinField';

export function SiteStep({ onOpenMap }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();

  // In another PIN code, the chosen dealer may not deliver and an earlier order's pin is wrong.
  function changePinCode(pinCode) {
    const site = values.site?.copiedAddress ? null : values.site;
    setValues({ ...values, pinCode, site, dealer: null });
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
      <CopiedPinWarning />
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
