import { useTranslation } from 'react-i18next';

import {
  ListSection,
  NewRequestButton,
  OrderLinesCard,
  OrderList,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../../components';
import { useOrderList } from '../../../hooks/useOrders';
import { useProjectTotals } from '../../../hooks/useProjects';
import { formatNumber } from '../../../utils/numbers';
import { formatTonnage } from '../../../utils/quantity';
import { FigureRow } from '../FigureRow';

function ProjectTotals({ project }) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <FigureRow
        figures={[
          { value: formatNumber(project.orderCount), label: t('projects.orders') },
          { value: formatTonnage(project.totalQuantityKg), label: t('projects.steel') },
          { value: formatNumber(project.points), label: t('projects.points') },
        ]}
      />
      {project.lineTotals.length > 0 ? (
        <>
          <SectionHeader title={t('projects.byProduct')} />
          <OrderLinesCard lines={project.lineTotals} />
        </>
      ) : null}
      <SectionHeader title={t('projects.orders')} />
    </ListSection>
  );
}

/** A null `projectName` shows the orders without a project. */
export function ProjectDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectName } = route.params;
  const totalsQuery = useProjectTotals(projectName);
  const ordersQuery = useOrderList(projectName ? { projectName } : { withoutProject: true });

  return (
    <Screen footer={<NewRequestButton projectName={projectName} />}>
      <ScreenHeader
        title={projectName ?? t('projects.withoutProject')}
        query={ordersQuery}
        onBack={navigation.goBack}
      />
      <OrderList
        query={ordersQuery}
        header={totalsQuery.data ? <ProjectTotals project={totalsQuery.data} /> : null}
        onRefresh={() => Promise.all([totalsQuery.refetch(), ordersQuery.refetch()])}
      />
    </Screen>
  );
}
