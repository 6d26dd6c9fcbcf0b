import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radius, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { layout } from './layout';

interface FieldProps extends TextInputProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({
  label,
  leading,
  trailing,
  style,
  ...input
}: FieldProps): ReactElement {
  const { accent } = useWorld();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[layout.row, styles.frame, focused && { borderColor: accent }]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        selectionColor={accent}
        keyboardAppearance="dark"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, style]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 17,
  },
});
