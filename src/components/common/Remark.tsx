import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { colors } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface RemarkProps {
  text: string;
  tone?: keyof typeof TONES;
}

const TONES = {
  fault: { icon: 'alert-circle', color: colors.wrong },
  notice: { icon: 'information', color: colors.reward },
  success: { icon: 'check-circle', color: colors.right },
} as const;

/** A line beside a control that says what just happened, and is read aloud. */
export function Remark({ text, tone = 'fault' }: RemarkProps): ReactElement {
  const { icon, color } = TONES[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={layout.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
