import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';

function ChoiceField({ name, choices, hint }) {
  const { t } = useTranslation();
  const [{ value }, { error }, { setValue }] = useField(name);
  const label = t(`fields.${name}`);
  return (
    <Field label={label} error={error} hint={hint}>
      <ChipGroup
        label={label}
        options={choices.map((choice) => ({ value: choice, label: choice }))}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

export function DetailFields({ kind }) {
  const { t } = useTranslation();
  const { mobileOperators, voucherBrands } = useProgramRules().redemption;

  if (kind === 'voucher') {
    return <ChoiceField name="brand" choices={voucherBrands} hint={t('redeem.voucherHint')} />;
  }
  if (kind === 'recharge') {
    return (
      <>
        <ChoiceField name="mobileOperator" choices={mobileOperators} />
        <FormTextField name="phone" label={t('fields.phone')} prefix="+91" inputMode="tel" />
      </>
    );
  }
  return (
    <>
      <FormTextField
        name="accountHolder"
        label={t('fields.accountHolder')}
        autoCapitalize="words"
      />
      <FormTextField
        name="accountNumber"
        label={t('fields.accountNumber')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormTextField
        name="repeatedAccountNumber"
        label={t('fields.repeatedAccountNumber')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormTextField
        name="ifsc"
        label={t('fields.ifsc')}
        hint={t('redeem.ifscHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
