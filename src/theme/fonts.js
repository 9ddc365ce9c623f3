import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';

export const FONT_FILES = { Roboto_400Regular, Roboto_700Bold };

// Each weight is its own family: Android drops a bundled font that is given a bold weight.
export const REGULAR = { fontFamily: 'Roboto_400Regular', fontWeight: 'normal' };
export const BOLD = { fontFamily: 'Roboto_700Bold', fontWeight: 'normal' };
