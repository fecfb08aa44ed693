import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/theme';

/** True on tablets and desktop windows: the app's one breakpoint. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
