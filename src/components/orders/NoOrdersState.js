import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../contexts/AccountContext';
import { EmptyState } from '../feedback/EmptyState';
import { NewRequestButton } from './NewRequestButton';
import { ProductArtwork } from './ProductArtwork';

/** An empty list of orders, with the way in which the user's role gets one. */
export function NoOrdersState({ title }) {
  const { t } = useTranslation();
  const { role, pinCode } = useCurrentUser();
  const isDealer = role === 'dealer';
  return (
    <EmptyState
      artwork={<ProductArtwork productLine="rebar" size={72} />}
      title={title ?? t('orders.empty.title')}
      message={
        isDealer ? t('orders.empty.dealerMessage', { pinCode }) : t('orders.empty.requesterMessage')
      }
    >
      {isDealer ? null : <NewRequestButton />}
    </EmptyState>
  );
}
