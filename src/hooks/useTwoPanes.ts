import { useWindowDimensions } from 'react-native';

const WIDE = 600;

/** In a wide landscape window, controls stand beside the page, not below it. */
export function useTwoPanes(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE && width > height;
}
