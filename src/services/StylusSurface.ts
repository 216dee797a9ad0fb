import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** A view whose gestures receive a stylus while a finger or palm is already down. */
export type StylusSurface = ComponentType<ViewProps>;
