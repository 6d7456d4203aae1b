import { inflateSync } from 'node:zlib';

import { fireEvent, render, screen } from '@testing-library/react-native';
import SignatureCanvas from 'react-native-signature-canvas';

import { SignaturePad } from './SignaturePad';

const mockSignature = 'data:image/png;base64,AAAA';
const mockStroke = [{ x: 10, y: 20, time: 1 }];

jest.mock('react-native-signature-canvas', () => {
  const { Component } = jest.requireActual('react');
  return class SignatureCanvas extends Component {
    readSignature = () => this.props.onOK(mockSignature);
    getData = () => this.props.onGetData(JSON.stringify([{ color: 'black', points: mockStroke }]));
    render = () => null;
  };
});

test('the end of a stroke reports the signature so far', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} onStrokesChange={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(SignatureCanvas), 'end');

  expect(onChange).toHaveBeenCalledWith(mockSignature);
});

test('the end of a stroke reports the strokes so far', () => {
  const onStrokesChange = jest.fn();
  render(<SignaturePad onChange={jest.fn()} onStrokesChange={onStrokesChange} />);

  fireEvent(screen.UNSAFE_getByType(SignatureCanvas), 'end');

  expect(onStrokesChange).toHaveBeenCalledWith([mockStroke]);
});

/** Returns the channels of the only pixel of a PNG: three if it is opaque, and four if it has alpha. */
function readPixelChannels(dataUri: string): number[] {
  const png = Buffer.from(dataUri.replace('data:image/png;base64,', ''), 'base64');
  const [, ...channelsAfterFilterByte] = inflateSync(png.subarray(png.indexOf('IDAT') + 'IDAT'.length));
  return channelsAfterFilterByte;
}

test('the canvas starts from an opaque white image', () => {
  render(<SignaturePad onChange={jest.fn()} onStrokesChange={jest.fn()} />);

  const actual = readPixelChannels(screen.UNSAFE_getByType(SignatureCanvas).props.dataURL);

  expect(actual).toEqual([255, 255, 255]);
});
