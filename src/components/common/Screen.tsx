import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { worlds } from '../../config/theme';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { layout } from './layout';
import { Motifs } from './Motifs';

interface ScreenProps {
  children: ReactNode;
  /** The tab bar already keeps clear of the bottom edge. */
  inTabs?: boolean;
  motifs?: boolean;
}

/** The active world's backdrop, with content clear of system bars and keyboard. */
export function Screen({
  children,
  inTabs,
  motifs,
}: ScreenProps): ReactElement {
  const field = useActiveCourse()?.field ?? 'maths';
  const insets = useSafeAreaInsets();
  const clear = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <LinearGradient colors={worlds[field].gradient} style={layout.fill}>
      {motifs && <Motifs field={field} />}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[layout.fill, clear]}>{children}</View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
