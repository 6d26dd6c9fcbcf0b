import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { t } from '../../i18n';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';
import { speechOf, TileFace } from '../answers/TileFace';
import { widestWord } from '../answers/widestWord';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { answerLines } from './answerLines';

interface AnswerSummaryProps {
  title: string;
  color: string;
  question: Question;
  answer: Answer | null;
}

/** Two short answers stand side by side; longer ones wrap to a row each. */
const NARROW = 120;
const WIDE = 240;
const SHORT_TEXT = 30;
const SHORT_LINE = 10;

export function AnswerSummary({
  title,
  color,
  question,
  answer,
}: AnswerSummaryProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const lines = answerLines(question, answer);
  if (lines.length === 0) {
    return null;
  }
  const words = lines
    .map(line =>
      line
        .map(text => speechOf(question, text))
        .join(` ${t('solution.pairsWith')} `),
    )
    .join('; ');
  const short =
    question.type !== 'match' &&
    words.length <= SHORT_TEXT + lines.length * SHORT_LINE;
  const least = short ? NARROW : WIDE;
  const roomFor = (texts: string[]): number =>
    (widestWord(question, texts) + space.xl) * fontScale;
  const flexBasis = Math.max(least * fontScale, roomFor(lines.flat()));

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${words}`}
      style={[styles.summary, { flexBasis }]}
    >
      <AppText variant="overline" color={color}>
        {title}
      </AppText>
      {lines.map((line, at) => (
        <View key={at} style={styles.line}>
          {line.map((text, side) => (
            <View
              key={side}
              style={[
                layout.row,
                styles.part,
                { flexBasis: roomFor(lines.map(it => it[side])) },
              ]}
            >
              {question.type === 'order' && (
                <AppText variant="label" color={color}>
                  {at + 1}
                </AppText>
              )}
              {side > 0 && <Icon name="arrow-right" size={16} color={color} />}
              <TileFace question={question} text={text} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  part: { flexGrow: 1, flexShrink: 1 },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    padding: 10,
    borderRadius: radius.sm,
    backgroundColor: colors.shade,
  },
});
