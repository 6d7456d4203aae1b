import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps } from '@/device/types';

import { phoneControls, usePhoneState } from './controls';
import { captureScene, drawScene } from './pictures';

/** A real camera reports one code many times. */
const CALLBACKS_PER_CODE = 30;

export function CameraPreview({ ref, onCodeScanned }: CameraPreviewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { codeInView } = usePhoneState();
  const isScanning = onCodeScanned !== undefined;
  const reportCode = useEffectEvent((code: string) => onCodeScanned?.(code));

  function drawPreview(): void {
    if (canvasRef.current) drawScene(canvasRef.current);
  }

  useEffect(drawPreview, []);

  useEffect(() => {
    if (!isScanning || codeInView === '') return;
    phoneControls.update({ codeInView: '' });
    for (let count = 0; count < CALLBACKS_PER_CODE; count++) reportCode(codeInView);
  }, [codeInView, isScanning]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const uri = captureScene();
      drawPreview();
      return uri;
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      width={900}
      height={900}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
