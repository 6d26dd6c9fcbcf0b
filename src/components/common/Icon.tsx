import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors } from '../../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decoration only: the words beside it, or its control, give the meaning. */
export function Icon({
  name,
  color = colors.text,
  size = 22,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
