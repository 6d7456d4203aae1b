import { type ReactNode, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { colors } from '@/theme';

import type { SignaturePadProps } from '../types';

/** Hides the library's own frame and buttons. */
const WEB_STYLE = `
  body, html, .m-signature-pad { height: 100%; margin: 0 }
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

export function SignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      // The picture becomes a JPEG, in which a transparent ground would be black.
      backgroundColor={colors.white}
      penColor={colors.ink}
      webStyle={WEB_STYLE}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
