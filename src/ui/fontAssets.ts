import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_400Regular_Italic } from '@expo-google-fonts/jetbrains-mono/400Regular_Italic';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

import type { FontId } from '@/theme/appearance';
import type { FontWeight } from '@/theme/typography';

import OpenDyslexicBold from '../../assets/fonts/OpenDyslexic-Bold.otf';
import OpenDyslexicItalic from '../../assets/fonts/OpenDyslexic-Italic.otf';
import OpenDyslexicRegular from '../../assets/fonts/OpenDyslexic-Regular.otf';

/** The bundler's module id of each font file. `italic` is null for a font with no italic face. */
type FontFaces = Record<FontWeight, number> & { italic: number | null };

export const FONT_ASSETS: Record<FontId, FontFaces> = {
  atkinsonHyperlegible: {
    400: AtkinsonHyperlegible_400Regular,
    500: AtkinsonHyperlegible_400Regular,
    600: AtkinsonHyperlegible_700Bold,
    700: AtkinsonHyperlegible_700Bold,
    italic: AtkinsonHyperlegible_400Regular_Italic,
  },
  caveat: {
    400: Caveat_400Regular,
    500: Caveat_500Medium,
    600: Caveat_600SemiBold,
    700: Caveat_700Bold,
    italic: null,
  },
  inter: {
    400: Inter_400Regular,
    500: Inter_500Medium,
    600: Inter_600SemiBold,
    700: Inter_700Bold,
    italic: Inter_400Regular_Italic,
  },
  jetBrainsMono: {
    400: JetBrainsMono_400Regular,
    500: JetBrainsMono_500Medium,
    600: JetBrainsMono_600SemiBold,
    700: JetBrainsMono_700Bold,
    italic: JetBrainsMono_400Regular_Italic,
  },
  literata: {
    400: Literata_400Regular,
    500: Literata_500Medium,
    600: Literata_600SemiBold,
    700: Literata_700Bold,
    italic: Literata_400Regular_Italic,
  },
  lora: {
    400: Lora_400Regular,
    500: Lora_500Medium,
    600: Lora_600SemiBold,
    700: Lora_700Bold,
    italic: Lora_400Regular_Italic,
  },
  nunito: {
    400: Nunito_400Regular,
    500: Nunito_500Medium,
    600: Nunito_600SemiBold,
    700: Nunito_700Bold,
    italic: Nunito_400Regular_Italic,
  },
  openDyslexic: {
    400: OpenDyslexicRegular,
    500: OpenDyslexicRegular,
    600: OpenDyslexicBold,
    700: OpenDyslexicBold,
    italic: OpenDyslexicItalic,
  },
};
