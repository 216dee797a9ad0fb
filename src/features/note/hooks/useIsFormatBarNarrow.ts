import { useWindowDimensions } from 'react-native';

/** Eight 44-point buttons and their padding. */
const FULL_BAR_WIDTH = 360;

/** In a narrow bar Italic moves to the text panel, so that the keyboard button stays visible. */
export function useIsFormatBarNarrow(): boolean {
  return useWindowDimensions().width < FULL_BAR_WIDTH;
}
