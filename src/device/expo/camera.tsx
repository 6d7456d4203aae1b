import { type BarcodeType, Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../types';
import { toPermissionStatus } from './permission';

const BARCODE_TYPES: BarcodeType[] = ['qr', 'datamatrix', 'pdf417', 'code128', 'code39', 'itf14'];

function Preview({ ref, isTorchOn, onCodeScanned }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // On Android, the promise of a capture before onCameraReady never settles.
      const picture = isReadyRef.current ? await cameraRef.current?.takePictureAsync() : undefined;
      if (!picture) throw new Error('the camera is not ready');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      // The app is locked to portrait, so iOS would otherwise save a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => {
        isReadyRef.current = true;
      }}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview,
};
