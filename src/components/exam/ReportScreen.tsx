import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useQuestions } from '../../hooks/useContent';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Deferred } from '../common/Deferred';
import { spoken } from '../common/format';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { VERDICT_LOOKS, verdictOf } from '../solution/verdicts';
import { ScoreSummary } from './ScoreSummary';

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>): ReactElement {
  const exam = useAppSelector(
    state => state.records.examSession[route.params.formId],
  );
  const questions = useQuestions(exam.questionIds);
  return (
    <Screen>
      <Header title={t('exam.report')} />
      <Deferred>
        <FlatList
          data={questions.value}
          renderItem={({ item, index }) => {
            const answer = exam.answers[item.id]?.answer ?? null;
            const verdict = verdictOf(item, answer, true);
            const { icon, color } = VERDICT_LOOKS[verdict];
            return (
              <Row
                icon={icon}
                color={color}
                title={`${index + 1}. ${item.title}`}
                detail={spoken(
                  t(`solution.verdict.${verdict}`),
                  exam.flagged.includes(item.id) && t('exam.flagged'),
                )}
                onPress={() =>
                  navigation.navigate('Solution', {
                    questionId: item.id,
                    answer,
                    fromExam: true,
                  })
                }
              />
            );
          }}
          initialNumToRender={2}
          windowSize={5}
          contentContainerStyle={[layout.page, layout.list]}
          ListHeaderComponent={<ScoreSummary exam={exam} />}
          ListEmptyComponent={<Waiting on={questions} />}
        />
      </Deferred>
    </Screen>
  );
}
