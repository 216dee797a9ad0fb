import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { DEFAULT_PALETTES } from '@/theme/colors';

import { Text } from './Text';
import { ThemeContext } from './ThemeContext';

const THEME = { palette: DEFAULT_PALETTES.light, fontId: 'inter', fontScale: 2 };

it('announces only the text that is an alert', () => {
  render(
    <ThemeContext value={THEME}>
      <Text>Name</Text>
      <Text role="alert">Enter a name.</Text>
    </ThemeContext>,
  );

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

it.each([
  ['reduces a word that is wider than its line', { width: 200, height: 88 }, 24],
  ['keeps the size of wrapped text whose words fit', { width: 300, height: 88 }, 32],
  ['keeps the size of a single line', { width: 200, height: 44 }, 32],
])('%s', (_description, layout, expectedFontSize) => {
  render(
    <ThemeContext value={THEME}>
      <Text>Microeconomics 2</Text>
    </ThemeContext>,
  );
  const text = screen.getByText('Microeconomics 2');

  fireEvent(text, 'layout', { nativeEvent: { layout } });

  expect(Math.round(StyleSheet.flatten(text.props.style).fontSize)).toBe(expectedFontSize);
});
