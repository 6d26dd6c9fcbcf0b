import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../config/theme';
import { useAcknowledged } from '../../hooks/useAcknowledged';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { gradeAnswer } from '../../rules/answers';
import {
  answerExamQuestion,
  submitExam,
  toggleFlag,
} from '../../store/thunks/exams';
import type { Question } from '../../types/content';
import type { ExamSession } from '../../types/records';
import { AppText } from '../common/AppText';
import { Bar } from '../common/Bar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { SettledButton } from '../common/SettledButton';
import { Sheet } from '../common/Sheet';
import { Stage } from '../player/Stage';
import { Countdown } from './Countdown';
import { QuestionGrid } from './QuestionGrid';

interface ExamPlayerProps {
  exam: ExamSession;
  questions: Question[];
}

function SubmitButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [marking, submit] = useAcknowledged(() => dispatch(submitExam()));
  return (
    <SettledButton
      title={t(marking ? 'exam.marking' : 'exam.submitExam')}
      disabled={marking}
      onPress={submit}
    />
  );
}

export function ExamPlayer({ exam, questions }: ExamPlayerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cells = questions.map(it => ({
    answered:
      gradeAnswer(it, exam.answers[it.id]?.answer ?? null) !== 'unreadable',
    flagged: exam.flagged.includes(it.id),
  }));
  const [at, setAt] = useState(
    Math.max(
      0,
      cells.findIndex(cell => !cell.answered),
    ),
  );
  const [sheet, setSheet] = useState<'navigator' | 'submitTitle'>();
  const question = questions[at];
  const { flagged } = cells[at];
  const blanks = cells.filter(cell => !cell.answered).length;
  const close = (): void => setSheet(undefined);
  const submit = {
    title: t('exam.submit'),
    onPress: () => setSheet('submitTitle'),
  };
  const next = { title: t('exam.next'), onPress: () => setAt(at + 1) };

  return (
    <>
      <Bar>
        <IconButton
          icon="close"
          label={t('exam.leave')}
          onPress={navigation.goBack}
        />
        <Countdown exam={exam} />
        <IconButton
          icon={flagged ? 'flag' : 'flag-outline'}
          color={flagged ? colors.reward : colors.text}
          label={t(flagged ? 'exam.unflag' : 'exam.flag')}
          onPress={() => dispatch(toggleFlag(question.id))}
        />
        <IconButton
          icon="view-grid-outline"
          label={t('exam.navigator')}
          onPress={() => setSheet('navigator')}
        />
      </Bar>

      <Stage
        scene={{
          id: question.id,
          caption: t('player.question', {
            number: at + 1,
            total: questions.length,
          }),
          blocks: [{ kind: 'text', text: question.prompt }],
          figures: question.figures,
          input: {
            question,
            seed: exam.seed + at,
            answer: exam.answers[question.id]?.answer ?? null,
            onAnswer: answer =>
              dispatch(answerExamQuestion(question.id, answer)),
          },
        }}
        controls={
          <View style={layout.wrap}>
            <Button
              tone="secondary"
              title={t('player.previous')}
              disabled={at === 0}
              onPress={() => setAt(at - 1)}
            />
            <Button
              {...(at + 1 < questions.length ? next : submit)}
              style={layout.grow}
            />
          </View>
        }
      />

      {sheet && (
        <Sheet
          title={t(`exam.${sheet}`)}
          onClose={close}
          actions={
            <>
              {sheet === 'navigator' ? (
                <Button {...submit} />
              ) : (
                <SubmitButton />
              )}
              <Button
                tone="quiet"
                title={t('player.keepGoing')}
                onPress={close}
              />
            </>
          }
        >
          {sheet === 'navigator' ? (
            <QuestionGrid
              cells={cells}
              current={at}
              onPick={picked => {
                setAt(picked);
                close();
              }}
            />
          ) : (
            <AppText centered color={blanks > 0 ? colors.reward : colors.muted}>
              {t('exam.blanks', { count: blanks })}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
