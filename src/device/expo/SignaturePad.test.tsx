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
