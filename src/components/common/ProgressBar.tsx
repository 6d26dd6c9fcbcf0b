import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { percentOf } from './format';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentOf(value)}
    >
      <Bar
        progress={value}
        animated={!useReducedMotion()}
        width={null}
        height={10}
        borderWidth={0}
        borderRadius={5}
        color={useWorld().accent}
        unfilledColor={colors.glassLine}
      />
    </View>
  );
}
