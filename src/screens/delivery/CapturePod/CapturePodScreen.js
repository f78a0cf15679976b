import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonCards,
} from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { PodForm } from './PodForm';
import { useCameraPermission } from './useCameraPermission';

/** The form mounts after the camera prompt, because Android shows one permission prompt at a time. */
export function CapturePodScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const { order, draft } = route.params;
  const { isGranted, isDenied } = useCameraPermission();

  if (isGranted) return <PodForm order={order} draft={draft} />;
  return (
    <Screen
      footer={
        isDenied ? (
          <Button
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={systemSettings.openAppSettings}
          />
        ) : null
      }
    >
      <ScreenHeader
        title={t('capturePod.title')}
        subtitle={t('orders.number', { orderNumber: order.orderNumber })}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        {isDenied ? (
          <EmptyState
            icon="camera-off-outline"
            tone="warning"
            title={t('capturePod.cameraDeniedTitle')}
            message={t('capturePod.cameraDeniedMessage')}
          />
        ) : (
          <SkeletonCards />
        )}
      </ScrollContent>
    </Screen>
  );
}
