import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const camera = {
  getPermission: jest.fn(),
  requestPermission: jest.fn(),
  takePictureAsync: jest.fn(),
};

export const useCameraPermissions = createPermissionHook({
  getMethod: camera.getPermission,
  requestMethod: camera.requestPermission,
});

export function CameraView({ ref, onCameraReady }) {
  const reportReady = useEffectEvent(onCameraReady);

  useImperativeHandle(ref, () => ({ takePictureAsync: camera.takePictureAsync }));
  useEffect(() => reportReady(), []);

  return <View testID="camera" />;
}
