import { requireNativeView } from 'expo';
import { Platform, View } from 'react-native';

import type { StylusSurface } from '@/services/StylusSurface';

/** The iOS view is in modules/stylus-surface. Any Android view receives every pointer. */
export const NativeStylusSurface: StylusSurface =
  Platform.OS === 'ios' ? requireNativeView('StylusSurface') : View;
