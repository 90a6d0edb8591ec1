import { useWindowDimensions } from 'react-native';

const TABLET = { width: 740, height: 600 };

export function useShape(): 'upright' | 'sideways' | 'tablet' {
  const { width, height } = useWindowDimensions();
  if (width >= TABLET.width && height >= TABLET.height) return 'tablet';
  return width > height ? 'sideways' : 'upright';
}
