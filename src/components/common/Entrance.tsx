import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

interface EntranceProps {
  /** Its turn among the things that enter together. */
  turn?: number;
  children: ReactNode;
}

const STAGGER_MS = 70;

export function Entrance({ turn = 0, children }: EntranceProps): ReactElement {
  const arrived = useSharedValue(0);
  useEffect(() => {
    arrived.value = withDelay(
      turn * STAGGER_MS,
      withSpring(1, { duration: 400, dampingRatio: 0.65 }),
    );
  }, [arrived, turn]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, arrived.value),
    transform: [{ translateY: (1 - arrived.value) * 18 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
