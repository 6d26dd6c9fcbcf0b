import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
});
