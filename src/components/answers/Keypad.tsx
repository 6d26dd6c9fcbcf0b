import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius } from '../../config/theme';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

interface KeypadProps {
  onEdit(edit: (typed: string) => string): void;
}

const SIGNS = {
  minus: { face: '−', types: '−' },
  point: { face: '.', types: '.' },
  fraction: { face: '/', types: '/' },
  power: { face: '×10ⁿ', types: '×10^' },
} as const;

const ROWS = [
  [7, 8, 9, 'fraction', 'delete'],
  [4, 5, 6, 'minus', 'power'],
  [1, 2, 3, 0, 'point'],
] as const;

const LAST_KEY = /(×10\^|.)$/u;

export const Keypad = memo(function NumberKeys({
  onEdit,
}: KeypadProps): ReactElement {
  function renderKey(key: (typeof ROWS)[number][number]): ReactElement {
    const style = [layout.center, styles.key];
    if (typeof key === 'number') {
      return (
        <Touchable
          key={key}
          label={`${key}`}
          onPress={() => onEdit(typed => typed + key)}
          style={[style, styles.digit]}
        >
          <AppText variant="title">{key}</AppText>
        </Touchable>
      );
    }
    const edit = (typed: string): string =>
      key === 'delete' ? typed.replace(LAST_KEY, '') : typed + SIGNS[key].types;
    return (
      <Touchable
        key={key}
        label={t(`number.keys.${key}`)}
        onPress={() => onEdit(edit)}
        style={style}
      >
        {key === 'delete' ? (
          <Icon name="backspace-outline" />
        ) : (
          <AppText allowFontScaling={false} style={styles.sign}>
            {SIGNS[key].face}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      {ROWS.map((row, at) => (
        <View key={at} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { gap: 5 },
  row: { flexDirection: 'row', gap: 5 },
  key: { flex: 1, borderRadius: radius.sm, backgroundColor: colors.glass },
  digit: { backgroundColor: colors.glassLine },
  sign: { fontFamily: fonts.bodyBold, fontSize: 21 },
});
