import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontFiles = { Inter: Inter_400Regular, InterMedium: Inter_500Medium, InterBold: Inter_700Bold };
