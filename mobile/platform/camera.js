import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { trackSystemPrompt } from './system-prompt';

// skipProcessing would be faster, but it leaves the photo in the sensor's orientation.
const PICTURE_OPTIONS = { quality: 0.9, shutterSound: false };

/** `ref.current.takePhoto()` resolves to `{uri, width, height}`; iOS rejects overlapping calls. */
const Viewfinder = ({ ref, facing, isTorchOn = false, onReady, onError, style }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { uri, width, height } = await cameraRef.current.takePictureAsync(PICTURE_OPTIONS);
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      enableTorch={isTorchOn}
      mirror={false}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
};

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => trackSystemPrompt(Camera.requestCameraPermissionsAsync),
  View: Viewfinder,
};
