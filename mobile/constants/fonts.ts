import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONTS = { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold' } as const;

export const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.semiBold]: semiBold,
  ...MaterialCommunityIcons.font,
};
