import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { DividedCard, Field, IconTile, ListRow } from '../../../../components';
import { useRecentOrders } from '../../../../hooks/useOrders';
import { joinParts } from '../../../../utils/text';

const MAX_SUGGESTION_COUNT = 3;

export function RecentSites({ selectedAddress, onSelect }) {
  const { t } = useTranslation();
  const orders = uniqBy(useRecentOrders().data, 'address')
    .filter(({ address }) => address !== selectedAddress)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (orders.length === 0) return null;

  return (
    <Field label={t('sitePin.recentSites')}>
      <DividedCard>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            leading={<IconTile icon="history" />}
            title={order.address}
            subtitle={joinParts(order.pinCode, order.projectName)}
            onPress={() => onSelect(order)}
          />
        ))}
      </DividedCard>
    </Field>
  );
}
