import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DividedCard, SectionHeader } from '../../../components';
import { WorkRow } from '../WorkRow';

/** The first `orders` of the dealer's `totalCount` in `status`. */
export function WorkSection({ status, orders, totalCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (orders.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t(`dashboard.work.${status}`)}
        actionLabel={t('common.seeAllCount', { total: totalCount })}
        onAction={() => navigation.navigate('WorkList', { status })}
      />
      <DividedCard>
        {orders.map((order) => (
          <WorkRow key={order.id} order={order} />
        ))}
      </DividedCard>
    </>
  );
}
