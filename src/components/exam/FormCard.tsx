import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { isEntitled } from '../../rules/access';
import { totalScore } from '../../rules/exams';
import { selectUnlocked } from '../../store/selectors';
import { startExam } from '../../store/thunks/exams';
import type { MockExamForm } from '../../types/content';
import { Button } from '../common/Button';
import { percentOf, spoken } from '../common/format';
import { layout } from '../common/layout';
import { Row } from '../common/Row';

interface FormCardProps {
  form: MockExamForm;
  title: string;
  /** The form of the exam that is running. */
  running?: string;
}

export function FormCard({
  form,
  title,
  running,
}: FormCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { id: formId, courseId, questionIds } = form;
  const course = useServices().catalogue.course(courseId);
  const unlocked = useAppSelector(selectUnlocked);
  const last = useAppSelector(({ records: { examSession } }) =>
    examSession[formId]?.state === 'submitted'
      ? examSession[formId]
      : undefined,
  );
  const open = course && isEntitled(course, questionIds, unlocked);
  const action =
    running === formId
      ? t('exam.resume')
      : t(open ? 'exam.start' : 'unlock.title');
  const report =
    last && t('exam.lastReport', { value: percentOf(totalScore(last).share) });

  function enter(): void {
    if (running === formId || dispatch(startExam(form))) {
      navigation.navigate('Exam');
    } else if (!open) {
      navigation.navigate('Unlock', { courseId });
    }
  }

  return (
    <Row
      icon={form.areaId ? 'target' : 'timer-outline'}
      title={title}
      detail={t('exam.size', {
        questions: questionIds.length,
        minutes: form.timeLimitMin,
      })}
    >
      <View style={[layout.wrap, styles.actions]}>
        <Button
          icon={open ? 'play' : 'lock'}
          title={action}
          label={spoken(action, title)}
          disabled={running !== undefined && running !== formId}
          onPress={enter}
          style={styles.enter}
        />
        {report !== undefined && (
          <Button
            tone="secondary"
            title={report}
            label={spoken(report, title)}
            onPress={() => navigation.navigate('Report', { formId })}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: space.sm },
  enter: { minHeight: 44, paddingRight: space.lg },
});
