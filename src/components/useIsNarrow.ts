import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Whether the window is narrow for its text size, so that rows should drop or stack their extras. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
