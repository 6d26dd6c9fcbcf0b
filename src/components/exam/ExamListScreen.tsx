import { memo, type ReactElement, useCallback, useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';
import { colors } from '../../config/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { selectRunningExam } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { DueReport } from './DueReport';
import { FormCard } from './FormCard';

interface FormsProps {
  courseId: string;
  running?: string;
}

const Forms = memo(function FormList({
  courseId,
  running,
}: FormsProps): ReactElement {
  const { catalogue } = useServices();
  const forms = useLoaded(
    useCallback(() => catalogue.examForms(courseId), [catalogue, courseId]),
  );
  return (
    <FlatList
      data={forms.value}
      renderItem={({ item, index }) => (
        <FormCard
          form={item}
          running={running}
          title={
            catalogue.area(item.areaId ?? '')?.title ??
            t('exam.full', { number: index + 1 })
          }
        />
      )}
      initialNumToRender={5}
      windowSize={3}
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <View style={layout.list}>
          <AppText color={colors.muted}>{t('exam.intro')}</AppText>
          {running !== undefined && (
            <AppText color={colors.reward}>{t('exam.oneAtATime')}</AppText>
          )}
        </View>
      }
      ListEmptyComponent={<Waiting on={forms} />}
    />
  );
});

export function ExamListScreen({ route }: ScreenProps<'Exams'>): ReactElement {
  const running = useAppSelector(state => selectRunningExam(state)?.formId);
  return (
    <Screen>
      <DueReport how="push" />
      <Header title={t('exam.title')} />
      <Forms {...route.params} running={useDeferredValue(running)} />
    </Screen>
  );
}
