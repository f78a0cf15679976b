import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton, showErrorToast, Touchable } from '../../../components';
import { useIsVisible } from '../../../contexts/VisibilityContext';
import { COLORS, GRADIENTS } from '../../../theme';
import { downsizePhoto } from './downsizePhoto';
import { styles } from './styles';
import { MAX_PHOTO_COUNT } from './usePodCapture';

const MIN_HEIGHT = 256;
// The height that the verdict, the note and the footer need below the viewfinder.
const FORM_HEIGHT = 384;
// The default is the sensor's full size, which Android decodes twice: 50 MB each for 13 megapixels.
// iOS accepts only its presets, and Android takes the nearest size that the camera has.
const PICTURE_SIZE = '1920x1080';

function Thumbnails({ photos, isDisabled, onOpenPhoto }) {
  const { t } = useTranslation();
  return (
    <View style={styles.thumbnails}>
      {photos.map(({ uri, takenAt }, index) => (
        <Touchable
          key={takenAt}
          aria-label={t('photos.position', { position: index + 1, total: photos.length })}
          disabled={isDisabled}
          onPress={() => onOpenPhoto(index)}
        >
          <Image source={{ uri }} alt="" style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

function Camera({ photos, onCapture, onOpenPhoto, onClose }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function showCameraError() {
    showErrorToast(t('capturePod.cameraFailed'));
  }

  const capture = useMutation({
    mutationFn: () =>
      onCapture(async () => downsizePhoto(await cameraRef.current.takePictureAsync())),
    onError: showCameraError,
  });
  const canCapture = isCameraReady && photos.length < MAX_PHOTO_COUNT;

  return (
    <>
      <CameraView
        ref={cameraRef}
        pictureSize={PICTURE_SIZE}
        enableTorch={isTorchOn}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={showCameraError}
      />
      <LinearGradient colors={GRADIENTS.scrimTop} style={styles.topBar}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <AppText
          variant="title"
          role="heading"
          color={COLORS.textOnNavy}
          align="center"
          style={styles.fill}
        >
          {t('capturePod.title')}
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? t('capturePod.torchOff') : t('capturePod.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </LinearGradient>
      <LinearGradient colors={GRADIENTS.scrimBottom} style={styles.bottomBar}>
        <Thumbnails photos={photos} isDisabled={capture.isPending} onOpenPhoto={onOpenPhoto} />
        <Touchable
          aria-label={t('capturePod.takePhoto')}
          disabled={!canCapture || capture.isPending}
          style={[styles.shutterRing, !canCapture && styles.disabledShutter]}
          onPress={() => capture.mutate()}
        >
          <View style={styles.shutter}>
            {capture.isPending ? <ActivityIndicator color={COLORS.primary} /> : null}
          </View>
        </Touchable>
        <AppText
          variant="bodyStrong"
          color={COLORS.textOnNavy}
          align="right"
          style={styles.photoCount}
        >
          {t('capturePod.photoCount', { taken: photos.length, total: MAX_PHOTO_COUNT })}
        </AppText>
      </LinearGradient>
    </>
  );
}

/**
 * `onCapture` receives a function that takes a downsized photo and resolves to its URI.
 *
 * A covered viewfinder releases the camera. On Android it would not get it back from another one.
 */
export function Viewfinder(cameraProps) {
  const { height } = useWindowDimensions();
  const isVisible = useIsVisible();
  return (
    <View style={[styles.viewfinder, { height: Math.max(height - FORM_HEIGHT, MIN_HEIGHT) }]}>
      {isVisible ? <Camera {...cameraProps} /> : null}
    </View>
  );
}
