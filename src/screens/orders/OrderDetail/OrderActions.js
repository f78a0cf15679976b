import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, HelplineButton, OrderActionButton } from '../../../components';

function FooterAction({ order, detail, action, isOnlyAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (action) {
    case 'accept':
    case 'dispatch':
      return <OrderActionButton order={order} action={action} />;
    case 'confirm':
      return (
        <OrderActionButton
          order={order}
          action={action}
          variant="accent"
          label={
            detail
              ? t('orderDetail.confirmAndEarn', { count: detail.points.totalPoints })
              : t('orderActions.confirm.label')
          }
        />
      );
    case 'submit_pod':
      return (
        <Button
          icon="camera"
          label={t('orderDetail.captureProof')}
          onPress={() => navigation.navigate('CapturePod', { order })}
        />
      );
    case 'order_again':
      return (
        <Button
          variant="outline"
          icon="repeat"
          label={t('newRequest.orderAgain')}
          onPress={() => navigation.navigate('NewRequest', { previousOrder: order })}
        />
      );
    case 'call_helpline':
      return <HelplineButton />;
    default:
      return (
        <OrderActionButton
          order={order}
          action={action}
          variant={isOnlyAction ? 'outline' : 'text'}
          isCompact={!isOnlyAction}
        />
      );
  }
}

export function OrderActions({ order, detail, actions }) {
  return actions.map((action) => (
    <FooterAction
      key={action}
      order={order}
      detail={detail}
      action={action}
      isOnlyAction={actions.length === 1}
    />
  ));
}
