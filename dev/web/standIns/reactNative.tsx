import { type ReactElement, useSyncExternalStore } from 'react';
import type { ScaledSize, TextInputProps, TextProps } from 'react-native';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
} from 'react-native-web';
import { conditions } from '../conditions';

// react-native-web, with the window as the phone's frame and a system text size.
export * from 'react-native-web';

let frame: ScaledSize;

addEventListener('resize', () => {
  const { clientWidth: width, clientHeight: height } = document.body;
  frame = {
    width,
    height,
    scale: devicePixelRatio,
    fontScale: conditions.fontScale,
  };
});

function onResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

export function useWindowDimensions(): ScaledSize {
  return useSyncExternalStore(onResize, () => frame);
}

function scaled({
  style,
  allowFontScaling,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps): TextProps['style'] {
  const scale = Math.min(
    conditions.fontScale,
    maxFontSizeMultiplier || Infinity,
  );
  return scale === 1 || allowFontScaling === false
    ? style
    : [
        style,
        { fontSize: (StyleSheet.flatten(style)?.fontSize ?? 14) * scale },
      ];
}

export function Text(props: TextProps): ReactElement {
  return <WebText {...props} style={scaled(props)} />;
}

export function TextInput(props: TextInputProps): ReactElement {
  return <WebTextInput {...props} style={scaled(props)} />;
}
