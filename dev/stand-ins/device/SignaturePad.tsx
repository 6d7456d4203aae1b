import { type PointerEvent, type ReactNode, useRef } from 'react';

import type { SignaturePadProps } from '@/device/types';
import type { Stroke } from '@/domain/signature';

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

export function SignaturePad({ onChange, onStrokesChange }: SignaturePadProps): ReactNode {
  const strokesRef = useRef<Stroke[]>([]);

  function extendStroke({ currentTarget, nativeEvent, buttons }: PointerEvent<HTMLCanvasElement>): void {
    if (buttons === 0) return;
    const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    const context = currentTarget.getContext('2d');
    strokesRef.current.at(-1)?.push(point);
    context?.lineTo(point.x, point.y);
    context?.stroke();
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>): void {
    strokesRef.current.push([]);
    event.currentTarget.getContext('2d')?.beginPath();
    event.currentTarget.setPointerCapture(event.pointerId);
    extendStroke(event);
  }

  function endStroke({ currentTarget }: PointerEvent<HTMLCanvasElement>): void {
    onChange(currentTarget.toDataURL());
    onStrokesChange([...strokesRef.current]);
  }

  return (
    <canvas
      ref={prepareCanvas}
      data-testid="signature-pad"
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
}
