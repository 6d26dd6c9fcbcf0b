import { memo, type ReactElement } from 'react';
import { useQuestions } from '../../hooks/useContent';
import { useLatest } from '../../hooks/useLatest';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectRunningExam } from '../../store/selectors';
import type { ExamSession } from '../../types/records';
import { Deferred } from '../common/Deferred';
import { Header } from '../common/Header';
import { LeaveGuard } from '../common/LeaveGuard';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { DueReport } from './DueReport';
import { ExamPlayer } from './ExamPlayer';

interface PaperProps {
  exam: ExamSession;
}

const Paper = memo(function LoadedPaper({ exam }: PaperProps): ReactElement {
  const questions = useQuestions(exam.questionIds);
  return questions.value?.length ? (
    <ExamPlayer exam={exam} questions={questions.value} />
  ) : (
    <>
      {(questions.failed || questions.value) && (
        <Header title={t('exam.title')} />
      )}
      <Waiting on={questions} />
    </>
  );
});

export function ExamScreen(): ReactElement {
  const running = useAppSelector(selectRunningExam);
  const exam = useLatest(running);
  return (
    <Screen>
      <Deferred meanwhile={<Waiting />}>
        {exam && <Paper exam={exam} />}
      </Deferred>
      {!running && <DueReport how="replace" />}
      {running && (
        <LeaveGuard
          tone="primary"
          title={t('exam.leaveTitle')}
          hint={t('exam.leaveHint')}
          confirm={t('exam.leaveNow')}
          cancel={t('player.keepGoing')}
        />
      )}
    </Screen>
  );
}
