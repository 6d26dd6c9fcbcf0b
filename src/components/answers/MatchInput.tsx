import { type ReactElement, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, COLUMN_WIDTH, space } from '../../config/theme';
import { t } from '../../i18n';
import { dealOrder } from '../../rules/shuffle';
import type { MatchKey } from '../../types/content';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { speechOf, TileFace, tileStyles } from './TileFace';
import type { AnswerInputProps } from './types';
import { widestWord } from './widestWord';

const PAIR_COLORS = ['#93C5FD', '#F9A8D4', '#FDE68A', '#C4B5FD'];

/** What a tile loses to its padding, border and badge. */
const TILE_TRIM = 56;

function Badge({ pair }: { pair: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        styles.badge,
        pair < 0 ? styles.empty : { backgroundColor: PAIR_COLORS[pair] },
      ]}
    >
      <AppText variant="label" color={colors.ink} allowFontScaling={false}>
        {pair < 0 ? '' : pair + 1}
      </AppText>
    </View>
  );
}

export function MatchInput({
  question,
  seed,
  answer,
  onAnswer,
}: AnswerInputProps<MatchKey>): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const { pairs } = question;
  const partners =
    answer?.type === 'match' ? answer.partners : pairs.map(() => null);
  const [active, setActive] = useState(Math.max(0, partners.indexOf(null)));
  const [leftWidth, rightWidth] = (['left', 'right'] as const).map(
    side =>
      widestWord(
        question,
        pairs.map(pair => pair[side]),
      ) *
        fontScale +
      TILE_TRIM,
  );
  const sideBySide =
    leftWidth + rightWidth + space.xxl <= Math.min(width, height, COLUMN_WIDTH);
  const column = (flexBasis: number): StyleProp<ViewStyle> => [
    layout.list,
    sideBySide && { flexBasis, flexGrow: 1, flexShrink: 1 },
  ];

  function pairWith(right: number): void {
    const next = partners.map(partner => (partner === right ? null : partner));
    next[active] = right;
    onAnswer({ type: 'match', partners: next });
    setActive(next.includes(null) ? next.indexOf(null) : active);
  }

  function nameOf(text: string, partner?: string): string {
    const item = speechOf(question, text);
    return partner
      ? t('player.paired', { item, partner: speechOf(question, partner) })
      : item;
  }

  return (
    <View style={layout.list}>
      <AppText variant="caption">{t('player.matchHelp')}</AppText>
      <View style={sideBySide ? styles.beside : styles.below}>
        <View style={column(leftWidth)}>
          {pairs.map(({ left }, at) => (
            <Touchable
              key={at}
              role="radio"
              aria-checked={at === active}
              label={nameOf(left, pairs[partners[at] ?? -1]?.right)}
              onPress={() => setActive(at)}
              style={[
                tileStyles.tile,
                layout.grow,
                at === active && { borderColor: PAIR_COLORS[at] },
              ]}
            >
              <Badge pair={at} />
              <TileFace question={question} text={left} />
            </Touchable>
          ))}
        </View>
        <View style={column(rightWidth)}>
          {dealOrder(question, seed).map(right => (
            <Touchable
              key={right}
              label={nameOf(
                pairs[right].right,
                pairs[partners.indexOf(right)]?.left,
              )}
              onPress={() => pairWith(right)}
              style={[tileStyles.tile, layout.grow]}
            >
              <Badge pair={partners.indexOf(right)} />
              <TileFace question={question} text={pairs[right].right} />
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.sm },
  below: { gap: space.xl },
  badge: { width: 24, height: 24, borderRadius: 12 },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.faint },
});
