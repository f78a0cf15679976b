import { useTranslation } from 'react-i18next';

import { OrderLinesCard, SectionHeader } from '../../../components';

export function OrderLines({ lines }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('orderDetail.items')} />
      <OrderLinesCard lines={lines} />
    </>
  );
}
