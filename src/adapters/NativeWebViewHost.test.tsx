import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { webViewModule } from '@test/support/nativeModules';

import { NativeWebViewHost } from './NativeWebViewHost';

function renderWebView(props) {
  render(<NativeWebViewHost accessibilityLabel="Note editor" html="<p></p>" {...props} />);
  return screen.getByLabelText('Note editor');
}

it.each(['"})); \\ \n </script> 😀', '\u2028\r\0\ud83d', ''])(
  'delivers %j to the page’s window as unchanged text',
  (message) => {
    const ref = createRef();
    const window = { dispatchEvent: jest.fn() };
    jest
      .spyOn(Commands, 'injectJavaScript')
      .mockImplementation((_view, script) => runInNewContext(script, { window, MessageEvent }));
    renderWebView({ ref });

    ref.current.postMessage(message);

    expect(window.dispatchEvent.mock.lastCall[0].data).toBe(message);
  },
);

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///data/notes.db', false],
])('answers a navigation to %s with %s', (url, expected) => {
  fireEvent(renderWebView(), 'shouldStartLoadWithRequest', {
    nativeEvent: { url, lockIdentifier: 1 },
  });

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(expected, 1);
});

it('reports the end of the page’s process', () => {
  const onProcessTerminated = jest.fn();
  const eventName = Platform.select({
    ios: 'contentProcessDidTerminate',
    android: 'renderProcessGone',
  });

  fireEvent(renderWebView({ onProcessTerminated }), eventName, { nativeEvent: {} });

  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});

it('reports the vertical scroll offset', () => {
  const onScroll = jest.fn();

  fireEvent.scroll(renderWebView({ onScroll }), {
    nativeEvent: { contentOffset: { x: 0, y: 120 } },
  });

  expect(onScroll).toHaveBeenCalledWith(120);
});
