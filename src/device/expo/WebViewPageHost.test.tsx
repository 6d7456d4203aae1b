import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import type { PageHostHandle } from '../map/types';
import { WebViewPageHost } from './WebViewPageHost';

jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  return {
    WebView: class WebView extends Component {
      injectJavaScript = jest.fn();
      render = () => null;
    },
  };
});

const getWebView = () => screen.UNSAFE_getByType(WebView);

function renderHost(onMessage = jest.fn()): PageHostHandle {
  const ref = createRef<PageHostHandle>();
  render(<WebViewPageHost ref={ref} html="<p></p>" title="Map" onMessage={onMessage} />);
  return ref.current!;
}

test('a message with quotes and line breaks reaches the page unchanged', () => {
  const expected = JSON.stringify({ label: `Xi'an "north"\n\\` });
  const window = { postMessage: jest.fn() };

  renderHost().postMessage(expected);
  runInNewContext(getWebView().instance.injectJavaScript.mock.calls[0][0], { window });

  expect(window.postMessage).toHaveBeenCalledWith(expected, '*');
});

test('a message from the page is reported as its text', () => {
  const expected = '{"type":"ready"}';
  const onMessage = jest.fn();
  renderHost(onMessage);

  getWebView().props.onMessage({ nativeEvent: { data: expected } });

  expect(onMessage).toHaveBeenCalledWith(expected);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s replaces the web view', (eventName) => {
  renderHost();
  const terminatedView = getWebView().instance;

  fireEvent(getWebView(), eventName);

  expect(getWebView().instance).not.toBe(terminatedView);
});
