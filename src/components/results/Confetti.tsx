import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../config/theme';

interface PieceProps {
  index: number;
  fall: SharedValue<number>;
}

const PIECES = 26;
const FALL_MS = 2200;
const HUES = [
  colors.reward,
  colors.gem,
  colors.accent,
  colors.right,
  colors.flame,
];

/** Multiples of an irrational number spread evenly over 0 to 1. */
const scatter = (index: number, step: number): number => (index * step) % 1;

function Piece({ index, fall }: PieceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const pace = 0.5 + scatter(index, Math.SQRT2);
  const falling = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - fall.value) * 4),
    transform: [
      { translateY: fall.value * height * pace },
      { translateX: Math.sin(fall.value * 7 + index) * 18 },
      { rotate: `${fall.value * 600 * pace + index * 40}deg` },
    ],
  }));
  const look = {
    left: scatter(index, Math.E) * width,
    backgroundColor: HUES[index % HUES.length],
  };
  return <Animated.View style={[styles.piece, look, falling]} />;
}

export function Confetti(): ReactElement | null {
  const fall = useSharedValue(0);
  useEffect(() => {
    fall.value = withTiming(1, { duration: FALL_MS, easing: Easing.linear });
  }, [fall]);
  return useReducedMotion() ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} fall={fall} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: -20,
    width: 8,
    height: 13,
    borderRadius: 2,
  },
});
