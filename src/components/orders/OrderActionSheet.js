import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useProgramRules } from '../../contexts/AccountContext';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useForm } from '../../hooks/useForm';
import { getReaderSide } from '../../utils/orderStatus';
import { listSuggestedReasons } from '../../utils/suggestedReasons';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/validation';
import { ChipGroup } from '../controls/ChipGroup';
import { Sheet } from '../feedback/Sheet';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';

function ReasonForm({ action, onSubmit }) {
  const { t } = useTranslation();
  const { SheetTextInput } = useAdapters();
  const { textLimits } = useProgramRules();
  const form = useForm({
    initialValues: { reason: '' },
    validationSchema: object({
      reason: createRequiredTextSchema(textLimits.note, 'reason_required'),
    }),
    onSubmit,
  });
  const suggestions = listSuggestedReasons(action);

  return (
    <FormikProvider value={form}>
      <ChipGroup
        label={t('orderActions.suggestions')}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={form.values.reason}
        onChange={(reason) => form.setFieldValue('reason', reason)}
      />
      <FormTextField
        name="reason"
        label={t('orderActions.reason')}
        Input={SheetTextInput}
        multiline
      />
      <SubmitButton variant="danger" label={t(`orderActions.${action}.submit`)} />
    </FormikProvider>
  );
}

function DispatchForm({ onSubmit }) {
  const { t } = useTranslation();
  const { SheetTextInput } = useAdapters();
  const { textLimits } = useProgramRules();
  const form = useForm({
    initialValues: { vehicleNumber: '' },
    validationSchema: object({ vehicleNumber: createOptionalTextSchema(textLimits.vehicleNumber) }),
    onSubmit,
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="vehicleNumber"
        label={t('orderActions.vehicleNumber')}
        Input={SheetTextInput}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton icon="truck-fast" label={t('orderActions.dispatch.submit')} />
    </FormikProvider>
  );
}

function RequesterCancelForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ initialValues: {}, onSubmit });
  return (
    <FormikProvider value={form}>
      <SubmitButton variant="danger" label={t('orderActions.cancel.submit')} />
    </FormikProvider>
  );
}

export function OrderActionSheet({ order, action, onSubmit, onClose }) {
  const { t } = useTranslation();
  const isRequesterCancel = action === 'cancel' && getReaderSide(order) === 'requester';

  function renderForm() {
    if (action === 'dispatch') return <DispatchForm onSubmit={onSubmit} />;
    if (isRequesterCancel) return <RequesterCancelForm onSubmit={onSubmit} />;
    return <ReasonForm action={action} onSubmit={onSubmit} />;
  }

  return (
    <Sheet
      title={t(`orderActions.${action}.title`, { orderNumber: order.orderNumber })}
      message={t(`orderActions.${action}.message`)}
      onClose={onClose}
    >
      {renderForm()}
    </Sheet>
  );
}
