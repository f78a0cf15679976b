import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DividedCard,
  EmptyState,
  IconTile,
  ListRow,
  RibbedProgressBar,
} from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { formatRupees } from '../../../utils/numbers';
import { REWARD_ICONS } from '../../../utils/redemptions';

const ICONS = {
  balance: 'piggy-bank-outline',
  offline: 'cloud-off-outline',
  dailyLimit: 'calendar-clock',
};

export function RedeemBlocker({ blocker, balance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { redemption, rupeesPerPoint } = useProgramRules();
  const { minPoints, dailyLimit } = redemption;
  const figures = {
    minPoints,
    dailyLimit,
    rupees: formatRupees(minPoints * rupeesPerPoint),
    missingPoints: minPoints - balance,
  };

  return (
    <EmptyState
      icon={ICONS[blocker]}
      tone="accent"
      title={t(`redeem.blockers.${blocker}.title`, figures)}
      message={t(`redeem.blockers.${blocker}.message`, figures)}
    >
      {blocker === 'balance' ? (
        <>
          <RibbedProgressBar fraction={balance / minPoints} label={t('redeem.minimumProgress')} />
          <DividedCard>
            {redemption.kinds.map((kind) => (
              <ListRow
                key={kind}
                leading={<IconTile icon={REWARD_ICONS[kind]} />}
                title={t(`rewardKinds.${kind}.name`)}
              />
            ))}
          </DividedCard>
        </>
      ) : null}
      <Button variant="outline" label={t('common.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
