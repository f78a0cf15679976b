import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConnectionBanner,
  Hero,
  Icon,
  IconTile,
  ListRow,
  ListSection,
  NoOrdersState,
  PagedList,
  Screen,
  WalletSummary,
} from '../../../components';
import { useTransactionList, useWallet } from '../../../hooks/useWallet';
import { COLORS } from '../../../theme';
import { HistoryItem } from './HistoryItem';
import { styles } from './styles';
import { TierLadder } from './TierLadder';

export function RewardsScreen({ navigation }) {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const historyQuery = useTransactionList();

  const header = (
    <>
      <Hero>
        <WalletSummary wallet={walletQuery.data} isOnNavy showsLifetimePoints />
        <Button
          variant="accent"
          icon="gift"
          label={t('redeem.title')}
          onPress={() => navigation.navigate('Redeem')}
        />
      </Hero>
      <ListSection>
        <TierLadder currentTier={walletQuery.data?.tier} />
        <Card style={styles.redemptionsLink} onPress={() => navigation.navigate('RedemptionList')}>
          <ListRow
            leading={<IconTile icon="receipt-text-outline" tone="accent" />}
            title={t('redemptions.title')}
            trailing={<Icon name="chevron-right" color={COLORS.text} />}
          />
        </Card>
      </ListSection>
    </>
  );

  return (
    <Screen hasHero>
      <ConnectionBanner query={walletQuery} />
      <PagedList
        query={historyQuery}
        header={header}
        isCompact
        renderItem={(transaction, index) => (
          <HistoryItem
            transaction={transaction}
            newer={historyQuery.data[index - 1]}
            older={historyQuery.data[index + 1]}
          />
        )}
        emptyState={<NoOrdersState title={t('transactions.emptyTitle')} />}
        onRefresh={() => Promise.all([walletQuery.refetch(), historyQuery.refetch()])}
      />
    </Screen>
  );
}
