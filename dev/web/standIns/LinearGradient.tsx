import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface LinearGradientProps extends ViewProps {
  colors: string[];
}

export default function LinearGradient({
  colors,
  style,
  ...rest
}: LinearGradientProps): ReactElement {
  const paint = { backgroundImage: `linear-gradient(${colors.join()})` };
  return <View {...rest} style={[style, paint as ViewStyle]} />;
}
