import { randomUUID } from 'expo-crypto';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import {
  Caption,
  DiscardGuard,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
  showErrorToast,
  showSuccessToast,
  SubmitButton,
} from '../../../components';
import { useCurrentUser, useProgramRules } from '../../../contexts/AccountContext';
import { showFieldErrors, useForm } from '../../../hooks/useForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCreateRedemption, useRedemptionAllowance } from '../../../hooks/useRedemptions';
import { useWallet } from '../../../hooks/useWallet';
import { isSameRedemption } from '../../../utils/redemptions';
import { AmountField } from './AmountField';
import { ConfirmRedemptionSheet } from './ConfirmRedemptionSheet';
import { DetailFields } from './DetailFields';
import { RedeemBlocker } from './RedeemBlocker';
import {
  buildRedemption,
  createInitialValues,
  createRedemptionSchema,
  findBlocker,
  mapServerField,
} from './redemptionForm';

export function RedeemScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const rules = useProgramRules();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const allowanceQuery = useRedemptionAllowance();
  const [idempotencyKey] = useState(randomUUID);
  const [redemptionToConfirm, setRedemptionToConfirm] = useState(null);
  const createRedemption = useCreateRedemption(idempotencyKey);
  const balance = walletQuery.data?.balance;
  const remainingToday = allowanceQuery.data?.remainingToday;

  const form = useForm({
    initialValues: createInitialValues(user, rules),
    validationSchema: lazy(({ kind }) => createRedemptionSchema(kind, rules, balance)),
    onSubmit: (values) => {
      createRedemption.reset();
      setRedemptionToConfirm(buildRedemption(values, rules.rupeesPerPoint));
    },
  });

  function confirmRedemption() {
    createRedemption.mutate(redemptionToConfirm, {
      onSuccess: (redemption) => {
        // After a lost response, the idempotency key returns the earlier attempt's redemption.
        if (isSameRedemption(redemption, redemptionToConfirm)) {
          showSuccessToast(t('redeem.created'));
        } else showErrorToast(t('redeem.earlierAttemptSucceeded'));
        navigation.replace('RedemptionDetail', { redemptionId: redemption.id });
      },
      onError: (error) => {
        if (showFieldErrors(form, error, mapServerField)) setRedemptionToConfirm(null);
      },
    });
  }

  const blocker = findBlocker({ isOnline, balance, remainingToday }, rules);
  const unloadedQuery = [walletQuery, allowanceQuery].find((query) => !query.data);
  const showsForm = !blocker && !unloadedQuery;

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          showsForm ? (
            <SubmitButton
              label={t('common.continue')}
              invalidMessage={t('errors.validation_failed')}
            />
          ) : null
        }
      >
        <ScreenHeader
          title={t('redeem.title')}
          subtitle={walletQuery.data && t('redeem.available', { points: balance })}
          onBack={navigation.goBack}
        />
        <ScrollContent>
          {blocker ? <RedeemBlocker blocker={blocker} balance={balance} /> : null}
          {!blocker && unloadedQuery ? <QueryPlaceholder query={unloadedQuery} /> : null}
          {showsForm ? (
            <>
              <SegmentedControl
                label={t('redeem.kindLabel')}
                options={rules.redemption.kinds.map((kind) => ({
                  value: kind,
                  label: t(`rewardKinds.${kind}.shortName`),
                }))}
                value={form.values.kind}
                onChange={(kind) => form.setFieldValue('kind', kind)}
              />
              <Caption align="center">
                {t('redeem.limits', {
                  minPoints: rules.redemption.minPoints,
                  count: remainingToday,
                })}
              </Caption>
              <AmountField balance={balance} />
              <DetailFields kind={form.values.kind} />
            </>
          ) : null}
        </ScrollContent>
      </Screen>
      {redemptionToConfirm ? (
        <ConfirmRedemptionSheet
          redemption={redemptionToConfirm}
          balance={balance}
          mutation={createRedemption}
          onConfirm={confirmRedemption}
          onClose={() => setRedemptionToConfirm(null)}
        />
      ) : null}
      <DiscardGuard
        hasUnsavedInput={form.values.accountNumber !== ''}
        message={t('discard.changes')}
      />
    </FormikProvider>
  );
}
