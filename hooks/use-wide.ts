import { useWindowDimensions } from 'react-native';
import { layout } from '@/constants/theme';

export const useWide = () => useWindowDimensions().width >= layout.wide;
