import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color,
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={layout.center} onPress={() => onPress()} {...rest}>
      <Icon name={icon} size={26} color={rest.disabled ? colors.line : color} />
    </Touchable>
  );
}
