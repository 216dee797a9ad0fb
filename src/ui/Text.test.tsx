import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_PALETTES } from '@/theme/colors';

import { Text } from './Text';
import { ThemeContext } from './ThemeContext';

it('announces only the text that is an alert', () => {
  render(
    <ThemeContext value={{ palette: DEFAULT_PALETTES.light, fontId: 'inter', fontScale: 1 }}>
      <Text>Name</Text>
      <Text role="alert">Enter a name.</Text>
    </ThemeContext>,
  );

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});
