import { useWindowDimensions } from 'react-native';
import { PAGE_WIDTH } from '@/theme/theme';

export function usePageWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH);
}
