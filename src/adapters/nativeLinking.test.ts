import { Linking } from 'react-native';

import { linkingModule } from '@test/support/nativeModules';

import { nativeLinking } from './nativeLinking';

const NOTE_URL = 'https://notes.example.com/n#payload';

function receiveUrl(url) {
  linkingModule.getLinkingURL.mockReturnValue(url);
  Linking.addEventListener.mock.lastCall[1]({ url });
}

it('returns the launch URL only once', () => {
  linkingModule.getLinkingURL.mockReturnValue(NOTE_URL);

  expect(nativeLinking.getInitialUrl()).toBe(NOTE_URL);
  expect(nativeLinking.getInitialUrl()).toBeNull();
});

it('does not repeat a delivered link as the launch URL', () => {
  nativeLinking.subscribeToUrls(jest.fn());

  receiveUrl(NOTE_URL);

  expect(nativeLinking.getInitialUrl()).toBeNull();
});

it('delivers only the URLs that are not shares', () => {
  const listener = jest.fn();
  nativeLinking.subscribeToUrls(listener);

  [NOTE_URL, 'uninotes://expo-sharing', 'content://provider/notes.md'].forEach(receiveUrl);

  expect(listener.mock.calls).toEqual([[NOTE_URL]]);
});
