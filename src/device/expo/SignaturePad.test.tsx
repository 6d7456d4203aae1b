import { inflateSync } from 'node:zlib';

import { fireEvent, render, screen } from '@testing-library/react-native';
import SignatureCanvas from 'react-native-signature-canvas';

import { SignaturePad } from './SignaturePad';

const mockSignature = 'data:image/png;base64,AAAA';

jest.mock('react-native-signature-canvas', () => {
  const { Component } = jest.requireActual('react');
  return class SignatureCanvas extends Component {
    readSignature = () => this.props.onOK(mockSignature);
    render = () => null;
  };
});

test('the end of a stroke reports the signature so far', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);

  fireEvent(screen.UNSAFE_getByType(SignatureCanvas), 'end');

  expect(onChange).toHaveBeenCalledWith(mockSignature);
});

/** Returns the channels of the only pixel of a PNG: three if it is opaque, and four if it has alpha. */
function readPixelChannels(dataUri: string): number[] {
  const png = Buffer.from(dataUri.replace('data:image/png;base64,', ''), 'base64');
  const [, ...channelsAfterFilterByte] = inflateSync(png.subarray(png.indexOf('IDAT') + 'IDAT'.length));
  return channelsAfterFilterByte;
}

test('the canvas starts from an opaque white image', () => {
  render(<SignaturePad onChange={jest.fn()} />);

  const actual = readPixelChannels(screen.UNSAFE_getByType(SignatureCanvas).props.dataURL);

  expect(actual).toEqual([255, 255, 255]);
});
