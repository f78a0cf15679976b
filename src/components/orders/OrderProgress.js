import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeNextStep, ORDER_STATUSES, ORDER_STEPS } from '../../utils/orderStatus';
import { Caption } from '../basics/AppText';
import { Badge } from '../basics/Badge';
import { StepBar } from '../basics/StepBar';
import { Row } from '../layout/Row';

/** The steps that an order has reached, who must act next, and its status. */
export function OrderProgress({ order }) {
  const { t } = useTranslation();
  const { icon, tone, step } = ORDER_STATUSES[order.status];
  return (
    <>
      {step > 0 ? <StepBar stepCount={ORDER_STEPS.length} reachedCount={step} /> : null}
      <Row>
        <Caption style={styles.nextStep}>{describeNextStep(order)}</Caption>
        <Badge icon={icon} tone={tone} label={t(`orders.status.${order.status}`)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  nextStep: { flex: 1 },
});
