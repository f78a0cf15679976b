import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveLine } from './requestValues';
import { styles } from './styles';
import { AppText, Button, Caption, ErrorText, Row } from '../../../components';
import { useProducts, useProgramRules } from '../../../contexts/AccountContext';
import { useWallet } from '../../../hooks/useWallet';
import { estimatePoints, findTierRule } from '../../../utils/points';

export function RequestFooter({ label }) {
  const { t } = useTranslation();
  const { values, status, isValid, isSubmitting, submitForm } = useFormikContext();
  const products = useProducts();
  const { tiers, orders } = useProgramRules();
  const { multiplier } = findTierRule(tiers, useWallet().data?.tier ?? 'bronze');
  const validLines = values.lines
    .map((line) => resolveLine(line, products))
    .filter(({ quantityKg }) => quantityKg <= orders.maxQuantityKg);

  return (
    <>
      <ErrorText message={isValid ? status : t('errors.validation_failed')} />
      <Row>
        <View style={styles.estimate}>
          <AppText variant="bodyStrong">
            {t('newRequest.estimate', { count: estimatePoints(validLines, multiplier) })}
          </AppText>
          <Caption>{t('newRequest.whenCompleted')}</Caption>
        </View>
        <Button
          label={label}
          isLoading={isSubmitting}
          style={styles.submitButton}
          onPress={submitForm}
        />
      </Row>
    </>
  );
}
