import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DividedCard,
  EmptyState,
  ErrorText,
  IconTile,
  ListRow,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Sheet,
  showSuccessToast,
} from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { useDeleteProfile } from '../../../hooks/useProfile';
import { useWallet } from '../../../hooks/useWallet';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatRupees } from '../../../utils/numbers';

const CONSEQUENCE_ICONS = {
  orders: 'clipboard-remove-outline',
  identity: 'account-off-outline',
  drafts: 'cloud-off-outline',
};

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { redemption, rupeesPerPoint } = useProgramRules();
  const walletQuery = useWallet();
  const deleteProfile = useDeleteProfile({
    onDeleted: () => showSuccessToast(t('deleteAccount.done')),
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const wallet = walletQuery.data;
  const forfeitMessage =
    wallet?.balance > 0
      ? t('deleteAccount.forfeit', {
          count: wallet.balance,
          rupees: formatRupees(wallet.balance * rupeesPerPoint),
        })
      : t('deleteAccount.noForfeit');

  return (
    <Screen
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount.start')}
          isDisabled={!wallet}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScreenHeader
        title={t('deleteAccount.title')}
        query={walletQuery}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        {wallet ? (
          <EmptyState
            icon="alert-outline"
            tone="danger"
            title={t('deleteAccount.irreversible')}
            message={forfeitMessage}
          >
            {wallet.balance >= redemption.minPoints ? (
              <Button
                variant="accent"
                icon="gift"
                label={t('deleteAccount.redeemFirst')}
                onPress={() => navigation.navigate('Redeem')}
              />
            ) : null}
          </EmptyState>
        ) : (
          <QueryPlaceholder query={walletQuery} />
        )}
        <DividedCard>
          {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`deleteAccount.consequences.${name}.title`)}
              subtitle={t(`deleteAccount.consequences.${name}.detail`)}
              maxSubtitleLines={0}
            />
          ))}
        </DividedCard>
      </ScrollContent>
      {isConfirming ? (
        <Sheet
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteAccount.confirmTitle')}
          message={forfeitMessage}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorText message={deleteProfile.error && getErrorMessage(deleteProfile.error)} />
          <Button
            variant="danger"
            label={t('deleteAccount.confirm')}
            isLoading={deleteProfile.isPending}
            onPress={deleteProfile.mutate}
          />
        </Sheet>
      ) : null}
    </Screen>
  );
}
