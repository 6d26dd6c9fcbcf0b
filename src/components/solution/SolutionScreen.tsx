import type { ReactElement } from 'react';
import { useQuestions } from '../../hooks/useContent';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { Study } from '../player/Study';

/** An earlier answer with its solution, from the notebook or an exam report. */
export function SolutionScreen({
  route,
  navigation,
}: ScreenProps<'Solution'>): ReactElement {
  const { questionId, answer, fromExam } = route.params;
  const caption = useServices().catalogue.area(questionId)?.title ?? '';
  const questions = useQuestions([questionId]);
  const question = questions.value?.[0];
  return (
    <Screen>
      <Header title={t('solution.title')} />
      {question ? (
        <Study
          page={{
            id: questionId,
            caption,
            question,
            given: { answer, fromExam, revisited: true },
          }}
          continueTitle={t('common.done')}
          onContinue={navigation.goBack}
        />
      ) : (
        <Waiting on={questions} />
      )}
    </Screen>
  );
}
