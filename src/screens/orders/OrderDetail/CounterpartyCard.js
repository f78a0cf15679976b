import { useTranslation } from 'react-i18next';

import { Card, IconButton, IconTile, ListRow, startPhoneCall } from '../../../components';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { ROLE_ICONS } from '../../../utils/roles';

export function CounterpartyCard({ order, detail }) {
  const { t } = useTranslation();
  const name = useOrderTexts().getCounterpartyName(order);
  const { role } = order.counterparty;
  const { counterpartyPhone, vehicleNumber } = detail ?? {};

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={ROLE_ICONS[role]} />}
        title={name}
        subtitle={
          role === 'dealer' && vehicleNumber
            ? t('orderDetail.vehicle', { vehicleNumber })
            : t(`roles.${role}`)
        }
        maxSubtitleLines={0}
        trailing={
          counterpartyPhone ? (
            <IconButton
              icon="phone"
              label={t('orderDetail.call', { name })}
              onPress={() => startPhoneCall(counterpartyPhone)}
            />
          ) : null
        }
      />
    </Card>
  );
}
