import { useWindowDimensions } from 'react-native';
import { DRAWER_WIDTH, WIDE_FROM } from '@/constants/theme';

const TWO_COLUMNS_FROM = 700;

/** A tablet or a desktop: the drawer stays open. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** There is room beside the drawer for two columns or a table. */
export function useHasColumns(): boolean {
  return useWindowDimensions().width >= DRAWER_WIDTH + TWO_COLUMNS_FROM;
}
