import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption, Card, Divider, ErrorText, Sheet, ValueRow } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatNumber, formatRupees } from '../../../utils/numbers';
import { REWARD_ICONS } from '../../../utils/redemptions';
import { PayoutDetails } from '../PayoutDetails';

export function ConfirmRedemptionSheet({ redemption, balance, mutation, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { rupeesPerPoint } = useProgramRules();
  const { kind, points } = redemption;
  // `balance` drops as soon as the server has deducted the points, while the sheet is still open.
  const [balanceAfter] = useState(balance - points);

  return (
    <Sheet
      icon={REWARD_ICONS[kind]}
      tone="accent"
      title={t(`rewardKinds.${kind}.confirmTitle`, {
        rupees: formatRupees(points * rupeesPerPoint),
      })}
      onClose={onClose}
    >
      <Card tone="primary">
        <PayoutDetails redemption={redemption} />
        <Divider />
        <ValueRow label={t('redemptions.pointsUsed')} value={formatNumber(points)} />
        <ValueRow label={t('redeem.balanceAfter')} value={formatNumber(balanceAfter)} />
      </Card>
      <Caption align="center">
        {mutation.error?.isTransient ? t('redeem.outcomeUnknown') : t('redeem.refundPromise')}
      </Caption>
      <ErrorText message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        label={mutation.error ? t('common.retry') : t('common.confirm')}
        isLoading={mutation.isPending}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
