import { CormorantGaramond_500Medium } from '@expo-google-fonts/cormorant-garamond/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { fonts } from './tokens';

export const loadFonts = () =>
  loadAsync({
    [fonts.serif]: CormorantGaramond_500Medium,
    [fonts.sans]: Inter_400Regular,
    [fonts.medium]: Inter_500Medium,
    [fonts.bold]: Inter_700Bold,
    ...Feather.font,
  });
