import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../../platform/camera';

it('returns a permanently denied permission', async () => {
  const permission = { status: 'denied', canAskAgain: false };
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(permission);

  expect(await camera.requestPermission()).toEqual(permission);
});

it('takes a photo through its ref', async () => {
  const photo = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ ...photo, format: 'jpg' });
  const ref = createRef();
  render(<camera.View ref={ref} facing="back" />);

  expect(await ref.current.takePhoto()).toEqual(photo);
});

it.each([
  ['does not mirror the front camera', { facing: 'front' }, { facing: 'front', mirror: false }],
  ['turns the torch on', { facing: 'back', isTorchOn: true }, { enableTorch: true }],
])('%s', (description, props, expectedProps) => {
  render(<camera.View {...props} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject(expectedProps);
});
