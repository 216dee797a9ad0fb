import { runInNewContext } from 'node:vm';

import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { NativeWebViewHost } from './NativeWebViewHost';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView(props) {
  render(<NativeWebViewHost accessibilityLabel="Note editor" html="<p></p>" {...props} />);
  return WebView.mock.lastCall[0];
}

it('delivers a message to the page’s window as unchanged text', () => {
  const ref = createRef();
  const window = { dispatchEvent: jest.fn() };
  renderWebView({ ref }).ref.current = {
    injectJavaScript: (script) => runInNewContext(script, { window, MessageEvent }),
  };

  ref.current.postMessage('"})); \\ \n </script> 😀');

  expect(window.dispatchEvent.mock.lastCall[0].data).toBe('"})); \\ \n </script> 😀');
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///data/notes.db', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it('reports the end of the page’s process', () => {
  const onProcessTerminated = jest.fn();
  const props = renderWebView({ onProcessTerminated });

  Platform.select({
    ios: props.onContentProcessDidTerminate,
    android: props.onRenderProcessGone,
  })();

  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});
