import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, NoOrdersState, Notice, WalletSummary } from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { formatNumber } from '../../../utils/numbers';
import { DashboardLayout } from '../DashboardLayout';
import { EarningGuide } from '../EarningGuide';
import { FigureRow } from '../FigureRow';
import { FlaggedOrdersLink } from '../StatusLink';
import { WorkSection } from './WorkSection';

/** Shows a dash until the count is loaded. */
function formatCount(count) {
  return count === undefined ? '–' : formatNumber(count);
}

function DealerFigures({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusCounts = {}, dispatchedTodayCount } = dashboard ?? {};
  return (
    <FigureRow
      isOnNavy
      figures={[
        {
          value: formatCount(statusCounts.requested),
          label: t('dashboard.pendingRequests'),
          onPress: () => navigation.navigate('Requests'),
        },
        {
          value: formatCount(dispatchedTodayCount),
          label: t('dashboard.dispatchedToday'),
          onPress: () =>
            navigation.navigate('FilteredOrders', {
              title: t('dashboard.dispatchedToday'),
              filters: { dispatchedToday: true },
            }),
        },
        {
          value: formatCount(statusCounts.dispatched),
          label: t('dashboard.work.dispatched'),
          onPress: () => navigation.navigate('WorkList', { status: 'dispatched' }),
        },
      ]}
    />
  );
}

function DealerWork({ dashboard: { hasOrders, statusCounts, awaitingProof, toDispatch } }) {
  const { t } = useTranslation();
  if (!hasOrders) {
    return (
      <>
        <Card>
          <NoOrdersState />
        </Card>
        <EarningGuide earningStep={t('dashboard.guide.dealerStep')} />
      </>
    );
  }
  if (awaitingProof.length === 0 && toDispatch.length === 0) {
    return (
      <Notice
        icon="check-circle"
        tone="success"
        title={t('dashboard.noWorkTitle')}
        message={t('dashboard.noWorkMessage')}
      />
    );
  }
  return (
    <>
      <WorkSection
        status="dispatched"
        orders={awaitingProof}
        totalCount={statusCounts.dispatched}
      />
      <WorkSection status="accepted" orders={toDispatch} totalCount={statusCounts.accepted} />
    </>
  );
}

export function DealerDashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDashboard();
  const heroContent = (
    <>
      <DealerFigures dashboard={query.data} />
      <Button
        variant="accent"
        icon="inbox-arrow-down"
        label={t('incomingRequests.title')}
        onPress={() => navigation.navigate('Requests')}
      />
    </>
  );

  return (
    <DashboardLayout query={query} heroContent={heroContent}>
      <Card onPress={() => navigation.navigate('Rewards')}>
        <WalletSummary wallet={query.data?.wallet} />
      </Card>
      <DealerWork dashboard={query.data} />
      <FlaggedOrdersLink count={query.data?.statusCounts.flagged} />
    </DashboardLayout>
  );
}
