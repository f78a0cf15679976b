import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Caption, ErrorText, Row } from '../../../components';
import { useProducts, useProgramRules } from '../../../contexts/AccountContext';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useWallet } from '../../../hooks/useWallet';
import { estimatePoints, findTierRule } from '../../../utils/points';
import { resolveLine } from './requestValues';
import { styles } from './styles';

/** The points for the typed quantities or, before there are any, for one tonne. */
function PointsEstimate({ lines }) {
  const { t } = useTranslation();
  const { tiers, orders } = useProgramRules();
  const { multiplier } = findTierRule(tiers, useWallet().data?.tier ?? 'bronze');
  const validLines = lines.filter(
    ({ quantityKg }) => quantityKg > 0 && quantityKg <= orders.maxQuantityKg,
  );
  const hasQuantity = validLines.length > 0;
  const points = estimatePoints(
    hasQuantity ? validLines : [{ ...lines[0], quantityKg: 1000 }],
    multiplier,
  );

  return (
    <View style={styles.estimate}>
      <AppText variant="bodyStrong">{t('newRequest.estimate', { count: points })}</AppText>
      <Caption>{hasQuantity ? t('newRequest.whenCompleted') : t('newRequest.perTonne')}</Caption>
    </View>
  );
}

export function RequestFooter({ stepName }) {
  const { t } = useTranslation();
  const { values, status, isValid, isSubmitting, submitForm } = useFormikContext();
  const products = useProducts();
  const hasStepJustChanged = useDoubleTapGuard(stepName);

  return (
    <>
      <ErrorText message={isValid ? status : t('errors.validation_failed')} />
      <Row>
        <PointsEstimate lines={values.lines.map((line) => resolveLine(line, products))} />
        <Button
          label={t(`newRequest.submit.${stepName}`)}
          isInert={hasStepJustChanged && stepName === 'dealer'}
          isLoading={isSubmitting}
          style={styles.submitButton}
          onPress={submitForm}
        />
      </Row>
    </>
  );
}
