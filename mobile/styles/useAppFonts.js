import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT } from './theme.js';

/** True once text can be drawn. If a font fails, the system's takes its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts({
    [FONT.regular]: IBMPlexSans_400Regular,
    [FONT.bold]: IBMPlexSans_600SemiBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
