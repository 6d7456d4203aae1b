import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '../types';
import { camera } from './camera';

const PICTURE = { uri: 'file:///cache/picture.jpg', width: 3000, height: 4000, format: 'jpg' } as const;

function renderPreview(onCodeScanned?: (text: string) => void): CameraHandle {
  const ref = createRef<CameraHandle>();
  render(<camera.Preview ref={ref} isTorchOn={false} onCodeScanned={onCodeScanned} />);
  return ref.current!;
}

beforeEach(() => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(PICTURE);
});

test('takePicture resolves to the URI of the picture', async () => {
  const handle = renderPreview();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

  const actual = await handle.takePicture();

  expect(actual).toBe(PICTURE.uri);
});

test('takePicture rejects before the camera is ready', async () => {
  const handle = renderPreview();

  await expect(handle.takePicture()).rejects.toThrow('the camera is not ready');
});

test('a scanned code is reported as its text', () => {
  const expected = '142118200000001';
  const onCodeScanned = jest.fn();
  renderPreview(onCodeScanned);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: expected });

  expect(onCodeScanned).toHaveBeenCalledWith(expected);
});

test("a photo takes the phone's orientation, not the locked screen's", () => {
  renderPreview();

  const actual = screen.UNSAFE_getByType(CameraView).props.responsiveOrientationWhenOrientationLocked;

  expect(actual).toBe(true);
});
