import { use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenRefContext } from '../../contexts/ScreenContext';
import { useOrderAction } from '../../hooks/useOrders';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';
import { OrderActionSheet } from './OrderActionSheet';

const ACTIONS_WITHOUT_SHEET = ['accept', 'confirm'];

/** Applies `action` to `order`: at once, or through a sheet that asks for its details. */
export function OrderActionButton({ order, action, ...buttonProps }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useOrderAction();
  const screenRef = use(ScreenRefContext);

  // This button unmounts without its screen when a refetch finds that the order has changed.
  const explainClosedSheet = useEffectEvent(() => {
    const isScreenMounted = screenRef.current !== null;
    const isOwnChange = mutation.isPending || mutation.isSuccess;
    if (isSheetOpen && isScreenMounted && !isOwnChange) showErrorToast(t('errors.order_changed'));
  });
  useEffect(() => () => explainClosedSheet(), []);

  async function applyAction(body) {
    try {
      await mutation.mutateAsync({ orderId: order.id, action, body });
      showSuccessToast(t(`orderActions.${action}.done`, { orderNumber: order.orderNumber }));
    } catch (error) {
      if (error.code !== 'order_changed') throw error;
      showErrorToast(getErrorMessage(error));
    }
    setIsSheetOpen(false);
  }

  function handlePress() {
    if (ACTIONS_WITHOUT_SHEET.includes(action)) {
      applyAction().catch((error) => showErrorToast(getErrorMessage(error)));
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button
        label={t(`orderActions.${action}.label`)}
        isLoading={mutation.isPending}
        onPress={handlePress}
        {...buttonProps}
      />
      {isSheetOpen ? (
        <OrderActionSheet
          order={order}
          action={action}
          onSubmit={applyAction}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
