import { type ReactNode, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { Stroke } from '@/domain/signature';
import { colors } from '@/theme';

import type { SignaturePadProps } from '../types';

/** Hides the library's own frame and buttons. */
const WEB_STYLE = `
  body, html, .m-signature-pad { height: 100%; margin: 0 }
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

/**
 * The signature becomes a JPEG, in which a transparent background is black. The library erases its backgroundColor
 * when it first sizes the canvas, but then stretches dataURL over it.
 */
const WHITE_PIXEL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC';

export function SignaturePad({ onChange, onStrokesChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);

  function readDrawing(): void {
    canvasRef.current?.readSignature();
    canvasRef.current?.getData();
  }

  function reportStrokes(json: string): void {
    onStrokesChange((JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points));
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      dataURL={WHITE_PIXEL_URI}
      backgroundColor={colors.white}
      penColor={colors.ink}
      webStyle={WEB_STYLE}
      onEnd={readDrawing}
      onGetData={reportStrokes}
      onOK={onChange}
    />
  );
}
