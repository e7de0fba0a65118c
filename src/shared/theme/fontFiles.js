import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';

export const FONT_FILES = {
  IBMPlexMono_500Medium,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  SourceSerif4_600SemiBold,
};
