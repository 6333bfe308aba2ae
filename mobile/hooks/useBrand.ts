import { useTheme } from 'react-native-paper';
import type { BrandTheme } from '../constants/theme';

export const useBrand = (): BrandTheme['colors'] => useTheme<BrandTheme>().colors;
