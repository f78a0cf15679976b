import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DividedCard,
  NoOrdersState,
  SectionHeader,
  TransactionRow,
  WalletSummary,
} from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { DashboardLayout } from '../DashboardLayout';
import { EarningGuide } from '../EarningGuide';
import { ProjectCard } from '../ProjectCard';
import { ActiveOrders } from './ActiveOrders';

function Projects({ projects, projectCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('projects.title')}
        actionLabel={t('common.seeAllCount', { total: projectCount })}
        onAction={() => navigation.navigate('ProjectList')}
      />
      {projects.map((project) => (
        <ProjectCard key={project.name ?? ''} project={project} />
      ))}
    </>
  );
}

function RecentPoints({ transactions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (transactions.length === 0) {
    return <EarningGuide earningStep={t('dashboard.guide.requesterStep')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.recentPoints')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Rewards')}
      />
      <DividedCard>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </DividedCard>
    </>
  );
}

function DashboardSections({ dashboard }) {
  return (
    <>
      {dashboard.hasOrders ? (
        <ActiveOrders dashboard={dashboard} />
      ) : (
        <Card>
          <NoOrdersState />
        </Card>
      )}
      {dashboard.projectCount > 0 ? (
        <Projects projects={dashboard.projects} projectCount={dashboard.projectCount} />
      ) : null}
      <RecentPoints transactions={dashboard.recentTransactions} />
    </>
  );
}

export function RequesterDashboardScreen() {
  const query = useDashboard();
  return (
    <DashboardLayout
      query={query}
      heroContent={<WalletSummary wallet={query.data?.wallet} isOnNavy />}
    >
      <DashboardSections dashboard={query.data} />
    </DashboardLayout>
  );
}
