import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  DiscardGuard,
  OverlayHost,
  Screen,
  ScreenHeader,
  ScrollContent,
  showSuccessToast,
  StepBar,
} from '../../../components';
import { useRefetchProducts } from '../../../hooks/useCatalog';
import { parsePinCode } from '../../../utils/identifiers';
import { DealerStep } from './dealer/DealerStep';
import { RequestFooter } from './RequestFooter';
import { SitePicker } from './site/SitePicker';
import { SiteStep } from './site/SiteStep';
import { SteelStep } from './steel/SteelStep';
import { styles } from './styles';
import { STEPS, useRequestForm } from './useRequestForm';

export function NewRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(false);
  useRefetchProducts();

  function showResult(order) {
    if (order) {
      showSuccessToast(t('newRequest.sent'));
      navigation.replace('OrderDetail', { orderId: order.id });
    } else {
      showSuccessToast(t('newRequest.savedAsDraft'));
      navigation.popTo('Tabs', { screen: 'Orders', params: { tab: 'active' } });
    }
  }

  const { form, stepIndex, returnToStep, repeatOrder } = useRequestForm(route.params, showResult);
  const stepName = STEPS[stepIndex].name;

  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  function pickSite(pin) {
    form.setFieldValue('site', { pin });
    setIsMapOpen(false);
  }

  function stepBack() {
    if (isMapOpen) setIsMapOpen(false);
    else returnToStep(stepIndex - 1);
  }

  return (
    <FormikProvider value={form}>
      <OverlayHost
        overlay={
          isMapOpen ? (
            <SitePicker
              initialPin={form.values.site?.pin}
              pinCode={parsePinCode(form.values.pinCode)}
              onPick={pickSite}
              onBack={stepBack}
            />
          ) : null
        }
      >
        <Screen footer={<RequestFooter stepName={stepName} />}>
          <ScreenHeader
            title={t('newRequest.title')}
            subtitle={t('newRequest.stepPosition', {
              position: stepIndex + 1,
              total: STEPS.length,
              name: t(`newRequest.steps.${stepName}`),
            })}
            onBack={navigation.goBack}
          />
          <View style={styles.stepBar}>
            <StepBar stepCount={STEPS.length} reachedCount={stepIndex + 1} />
          </View>
          <ScrollContent key={stepName} isDisabled={form.isSubmitting}>
            {stepName === 'steel' ? <SteelStep onRepeatOrder={repeatOrder} /> : null}
            {stepName === 'site' ? <SiteStep onOpenMap={openMap} /> : null}
            {stepName === 'dealer' ? (
              <DealerStep onEditSteel={() => returnToStep(0)} onEditSite={() => returnToStep(1)} />
            ) : null}
          </ScrollContent>
        </Screen>
      </OverlayHost>
      <DiscardGuard
        hasUnsavedInput={form.dirty}
        isSubmitting={form.isSubmitting}
        message={t('discard.request')}
        onStepBack={stepIndex > 0 ? stepBack : undefined}
      />
    </FormikProvider>
  );
}
