import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, NoOrdersState, Notice, WalletSummary } from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { AWAITING_PROOF_FILTERS } from '../../../hooks/useOrders';
import { formatNumber } from '../../../utils/numbers';
import { DashboardLayout } from '../DashboardLayout';
import { EarningGuide } from '../EarningGuide';
import { FigureRow } from '../FigureRow';
import { FlaggedOrdersLink } from '../StatusLink';
import { AwaitingProofRow, ToDispatchRow, WorkSection } from './WorkSection';

/** Shows a dash until the count is loaded. */
function formatCount(count) {
  return count === undefined ? '–' : formatNumber(count);
}

function DealerFigures({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function createListFigure(count, label, filters) {
    return {
      value: formatCount(count),
      label,
      onPress: () => navigation.navigate('FilteredOrders', { title: label, filters }),
    };
  }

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
        createListFigure(dispatchedTodayCount, t('dashboard.dispatchedToday'), {
          dispatchedToday: true,
        }),
        createListFigure(
          statusCounts.dispatched,
          t('dashboard.awaitingProof'),
          AWAITING_PROOF_FILTERS,
        ),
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
        title={t('dashboard.awaitingProof')}
        orders={awaitingProof}
        totalCount={statusCounts.dispatched}
        filters={AWAITING_PROOF_FILTERS}
        OrderComponent={AwaitingProofRow}
      />
      <WorkSection
        title={t('dashboard.toDispatch')}
        orders={toDispatch}
        totalCount={statusCounts.accepted}
        filters={{ status: ['accepted'] }}
        OrderComponent={ToDispatchRow}
      />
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
