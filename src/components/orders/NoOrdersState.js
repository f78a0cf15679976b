import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../contexts/AccountContext';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ProductArtwork } from './ProductArtwork';

export function NewRequestButton({ projectName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="accent"
      icon="plus"
      label={t('newRequest.title')}
      onPress={() => navigation.navigate('NewRequest', { projectName })}
    />
  );
}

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
