import type { HighlightColor, ModuleColor } from './appearance';

export type ColorScheme = 'light' | 'dark';

/** `color` has a contrast ratio of at least 4.5:1 on `tint` and on the palette's backgrounds. */
export interface Tone {
  color: string;
  tint: string;
}

export type ToneName = ModuleColor | 'accent' | 'danger';

export interface Palette {
  background: string;
  surface: string;
  controlBackground: string;
  border: string;
  /** The outline of a control with no fill, such as an unchecked checkbox. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  /** Text and icons on the `color` of any tone. */
  onAccent: string;
  tones: Record<ToneName, Tone>;
  highlights: Record<HighlightColor, string>;
}

export const DEFAULT_PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F5F5F8',
    surface: '#FFFFFF',
    controlBackground: '#EBEBF0',
    border: '#E2E2E9',
    controlBorder: '#8A8D9C',
    text: '#15161C',
    secondaryText: '#5D6070',
    onAccent: '#FFFFFF',
    tones: {
      accent: { color: '#3049D9', tint: '#E7EBFF' },
      danger: { color: '#C0283A', tint: '#FDE9EB' },
      blue: { color: '#1D5FC4', tint: '#E4EEFD' },
      green: { color: '#17724A', tint: '#E0F4E9' },
      orange: { color: '#A8480B', tint: '#FDEBDC' },
      purple: { color: '#7139C6', tint: '#F0E8FD' },
      pink: { color: '#B02670', tint: '#FCE6F1' },
      teal: { color: '#0B6E7A', tint: '#DDF3F5' },
      ochre: { color: '#7D6100', tint: '#FAF1CF' },
      slate: { color: '#4A5873', tint: '#E7EBF2' },
    },
    highlights: { yellow: '#FFEE99', green: '#C4F0D2', blue: '#CCE3FF', pink: '#FFD3E7' },
  },
  dark: {
    background: '#0E0F13',
    surface: '#1A1B22',
    controlBackground: '#272933',
    border: '#2C2E39',
    controlBorder: '#737688',
    text: '#F2F2F6',
    secondaryText: '#A2A5B5',
    onAccent: '#0E0F13',
    tones: {
      accent: { color: '#93A4FF', tint: '#212850' },
      danger: { color: '#FF8A96', tint: '#3C1A20' },
      blue: { color: '#85B6FF', tint: '#172842' },
      green: { color: '#6FD6A3', tint: '#133024' },
      orange: { color: '#FFAE73', tint: '#3A2414' },
      purple: { color: '#C4A2FF', tint: '#2B1F45' },
      pink: { color: '#FF9CCB', tint: '#3B1A2C' },
      teal: { color: '#6AD3DF', tint: '#112F34' },
      ochre: { color: '#E8CB62', tint: '#332B10' },
      slate: { color: '#B1BED8', tint: '#242A38' },
    },
    highlights: { yellow: '#5C4B0B', green: '#1B5235', blue: '#1F4272', pink: '#662446' },
  },
};
