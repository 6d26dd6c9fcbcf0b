import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestions } from '../../hooks/useContent';
import { useDueReport } from '../../hooks/useDueReport';
import { useLatest } from '../../hooks/useLatest';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAppSelector } from '../../hooks/useStore';
import { selectRunningExam } from '../../store/selectors';
import { Confirm } from '../common/Confirm';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { ExamPlayer } from './ExamPlayer';

export function ExamScreen(): ReactElement {
  const { t } = useTranslation();
  const running = useAppSelector(state => selectRunningExam(state)?.formId);
  const formId = useLatest(running) ?? '';
  const exam = useAppSelector(state => state.records.examSession[formId]);
  const questions = useQuestions(exam?.questionIds ?? []);
  const guard = useLeaveGuard(running !== undefined);
  useDueReport('replace');
  return (
    <Screen>
      {questions.value?.length ? (
        <ExamPlayer exam={exam} questions={questions.value} />
      ) : (
        <>
          <Header title={t('exam.title')} />
          <Waiting on={questions} />
        </>
      )}
      {guard.asking && running !== undefined && (
        <Confirm
          tone="primary"
          title={t('exam.leaveTitle')}
          hint={t('exam.leaveHint')}
          confirm={t('exam.leaveNow')}
          cancel={t('player.keepGoing')}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
