import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Shrinks a scroll view from 700 to 400 points and returns the offset that it is scrolled to. */
function openKeyboard({ inputTop, inputHeight = 50, scrollOffset = 0 }) {
  const scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, inputHeight),
  });
  const { contentRef, scrollViewProps } = renderHook(useFocusedInputScroll).result.current;
  contentRef.current = {};
  scrollViewProps.ref({ scrollTo });
  scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  for (const height of [700, 400])
    scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
  return scrollTo.mock.lastCall?.[0].y ?? scrollOffset;
}

it('scrolls a covered input above the keyboard', () => {
  expect(openKeyboard({ inputTop: 600 })).toBe(282);
});

it('keeps the offset while the input is visible', () => {
  expect(openKeyboard({ inputTop: 600, scrollOffset: 500 })).toBe(500);
});

it('shows the top of an input that is taller than the viewport', () => {
  expect(openKeyboard({ inputTop: 200, inputHeight: 900 })).toBe(168);
});
