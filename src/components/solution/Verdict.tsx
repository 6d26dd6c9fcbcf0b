import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, space } from '../../config/theme';
import { t } from '../../i18n';
import { answerReward } from '../../rules/rewards';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';
import type { SessionResult } from '../../types/records';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Pill } from '../common/Pill';
import { SchedulePill } from '../review/SchedulePill';
import { rightAnswer } from './answerLines';
import { AnswerSummary } from './AnswerSummary';
import { VERDICT_LOOKS, verdictOf } from './verdicts';

export interface VerdictProps {
  question: Question;
  answer: Answer | null;
  fromExam?: boolean;
  /** An earlier answer, which opens whole and from the top. */
  revisited?: boolean;
  /** Set when the answer was scored just now. */
  result?: SessionResult;
}

const SHAKE = [-8, 8, -5, 5, 0];

export function Verdict({
  question,
  answer,
  fromExam,
  revisited,
  result,
}: VerdictProps): ReactElement {
  const verdict = verdictOf(question, answer, fromExam);
  const { icon, color, wash } = VERDICT_LOOKS[verdict];
  const word = t(`solution.verdict.${verdict}`);
  const shift = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.value }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(word);
    if (verdict === 'wrong' && !revisited) {
      shift.value = withSequence(
        ...SHAKE.map(to => withTiming(to, { duration: 60 })),
      );
    }
  }, [revisited, shift, verdict, word]);

  return (
    <Animated.View
      style={[
        styles.verdict,
        { backgroundColor: wash, borderColor: color },
        shaking,
      ]}
    >
      <View style={[layout.row, layout.wrap]}>
        <Icon name={icon} size={28} color={color} />
        <AppText
          role="heading"
          variant="title"
          color={color}
          style={styles.word}
        >
          {word}
        </AppText>
        {result && (
          <Pill
            icon="lightning-bolt"
            color={colors.reward}
            text={t('solution.earned', { xp: answerReward(result.correct).xp })}
          />
        )}
      </View>
      <View style={layout.wrap}>
        <AnswerSummary
          title={t('solution.yours')}
          color={color}
          question={question}
          answer={answer}
        />
        {(verdict !== 'correct' || question.type === 'number') && (
          <AnswerSummary
            title={t('solution.right')}
            color={colors.right}
            question={question}
            answer={rightAnswer(question)}
          />
        )}
      </View>
      {result && result.next !== null && (
        <View style={layout.row}>
          <SchedulePill next={result.next} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  word: { flexGrow: 1, flexShrink: 1 },
});
