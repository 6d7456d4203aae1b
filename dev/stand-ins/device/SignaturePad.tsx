import type { PointerEvent, ReactNode } from 'react';

import type { SignaturePadProps } from '@/device/types';

function prepareCanvas(canvas: HTMLCanvasElement | null): void {
  const context = canvas?.getContext('2d');
  if (!canvas || !context) return;
  Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
  Object.assign(context, { fillStyle: 'white', lineWidth: 2.5, lineCap: 'round', lineJoin: 'round' }).fillRect(
    0,
    0,
    canvas.width,
    canvas.height,
  );
}

function extendStroke({ currentTarget, nativeEvent, buttons }: PointerEvent<HTMLCanvasElement>): void {
  const context = currentTarget.getContext('2d');
  if (buttons === 0) context?.beginPath();
  context?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
  context?.stroke();
}

export function SignaturePad({ onChange }: SignaturePadProps): ReactNode {
  return (
    <canvas
      ref={prepareCanvas}
      data-testid="signature-pad"
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerMove={extendStroke}
      onPointerUp={({ currentTarget }) => onChange(currentTarget.toDataURL())}
    />
  );
}
