import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormTextField, SegmentedControl } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { formatRupees } from '../../../utils/numbers';
import { formatAmount, parseAmount } from './redemptionForm';

export function AmountField({ balance }) {
  const { t } = useTranslation();
  const { redemption, rupeesPerPoint } = useProgramRules();
  const { values, setFieldValue } = useFormikContext();
  const { points } = parseAmount(values, rupeesPerPoint);

  return (
    <>
      <FormTextField
        name="amount"
        label={t('fields.amount')}
        prefix={values.unit === 'rupees' ? '₹' : undefined}
        inputMode="decimal"
        isFigure
        hint={
          points
            ? t('wallet.conversion', { points, rupees: formatRupees(points * rupeesPerPoint) })
            : undefined
        }
        accessory={
          <SegmentedControl
            label={t('fields.unit')}
            options={['rupees', 'points'].map((unit) => ({
              value: unit,
              label: t(`units.${unit}`),
            }))}
            value={values.unit}
            isInline
            onChange={(unit) => setFieldValue('unit', unit)}
          />
        }
      />
      <ChipGroup
        label={t('redeem.presets')}
        options={redemption.presetPoints
          .filter((preset) => preset <= balance)
          .map((preset) => ({ value: preset, label: formatRupees(preset * rupeesPerPoint) }))}
        value={points}
        onChange={(preset) =>
          setFieldValue('amount', formatAmount(preset, values.unit, rupeesPerPoint))
        }
      />
    </>
  );
}
