import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentUser, useProducts, useProgramRules } from '../../../contexts/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useSubmitRequest } from '../../../hooks/useOrders';
import { createRequestSchema } from './requestSchema';
import {
  buildRequest,
  copyDraftValues,
  copyOrderValues,
  createEmptyValues,
  mapServerField,
} from './requestValues';

export const STEPS = [
  { name: 'steel', fields: ['lines'] },
  { name: 'site', fields: ['site', 'address', 'pinCode', 'preferredDate', 'projectName'] },
  { name: 'dealer', fields: ['dealer', 'note'] },
];
const LAST_STEP_INDEX = STEPS.length - 1;

/**
 * Holds the values and the current step of New Request.
 *
 * @param {object} source At most one of `draft`, `previousOrder` and `projectName`.
 * @param {(order: object | null) => void} onSubmitted Receives null when a draft was saved.
 */
export function useRequestForm({ draft, previousOrder, projectName }, onSubmitted) {
  const { pinCode } = useCurrentUser();
  const products = useProducts();
  const rules = useProgramRules();
  const [idempotencyKey] = useState(() => draft?.id ?? randomUUID());
  const [stepIndex, setStepIndex] = useState(draft || previousOrder ? LAST_STEP_INDEX : 0);
  const submitRequest = useSubmitRequest(idempotencyKey);

  const [initialValues] = useState(() => {
    if (draft) return copyDraftValues(draft);
    if (previousOrder) return copyOrderValues(previousOrder);
    return createEmptyValues({ products, pinCode, projectName });
  });

  async function submitStep(values) {
    if (stepIndex < LAST_STEP_INDEX) {
      setStepIndex(stepIndex + 1);
      return;
    }
    const dealerName = values.dealer.businessName;
    onSubmitted(await submitRequest.mutateAsync({ request: buildRequest(values), dealerName }));
  }

  const reachedFields = STEPS.slice(0, stepIndex + 1).flatMap(({ fields }) => fields);
  const form = useForm({
    initialValues,
    validationSchema: () => createRequestSchema(rules, products).pick(reachedFields),
    mapServerField,
    onSubmit: submitStep,
  });

  // The server can reject a field of an earlier step, which must then be shown.
  const invalidStepIndex = STEPS.findIndex(({ fields }) =>
    fields.some((field) => form.errors[field]),
  );
  if (invalidStepIndex !== -1 && invalidStepIndex < stepIndex) setStepIndex(invalidStepIndex);

  function repeatOrder(order) {
    form.setErrors({});
    form.setValues(
      copyOrderValues({ ...order, projectName: projectName ?? order.projectName }),
      false,
    );
    setStepIndex(LAST_STEP_INDEX);
  }

  function returnToStep(index) {
    form.setErrors({});
    setStepIndex(index);
  }

  return { form, stepIndex, returnToStep, repeatOrder };
}
