import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Merriweather_400Regular } from '@expo-google-fonts/merriweather/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSerifDevanagari_400Regular } from '@expo-google-fonts/noto-serif-devanagari/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import type { Script } from '@domain/core/scripts';

export const fontFiles = {
  Inter_400Regular,
  Inter_600SemiBold,
  Merriweather_400Regular,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansGujarati_400Regular,
  NotoSansGujarati_600SemiBold,
  NotoSansKannada_400Regular,
  NotoSansKannada_600SemiBold,
  NotoSansTamil_400Regular,
  NotoSansTamil_600SemiBold,
  NotoSerifDevanagari_400Regular,
  Poppins_600SemiBold,
  ionicons: Ionicons.font.ionicons,
};
export type FontFamily = keyof typeof fontFiles;

export type Face = 'regular' | 'strong' | 'heading' | 'reading';

const sansOnly = (regular: FontFamily, strong: FontFamily): Record<Face, FontFamily> => ({
  regular,
  strong,
  heading: strong,
  reading: regular,
});

export const typefaces: Record<Script, Record<Face, FontFamily>> = {
  latin: {
    regular: 'Inter_400Regular',
    strong: 'Inter_600SemiBold',
    heading: 'Poppins_600SemiBold',
    reading: 'Merriweather_400Regular',
  },
  devanagari: {
    ...sansOnly('NotoSansDevanagari_400Regular', 'NotoSansDevanagari_600SemiBold'),
    reading: 'NotoSerifDevanagari_400Regular',
  },
  gujarati: sansOnly('NotoSansGujarati_400Regular', 'NotoSansGujarati_600SemiBold'),
  kannada: sansOnly('NotoSansKannada_400Regular', 'NotoSansKannada_600SemiBold'),
  tamil: sansOnly('NotoSansTamil_400Regular', 'NotoSansTamil_600SemiBold'),
};
