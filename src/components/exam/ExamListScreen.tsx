import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { colors } from '../../config/theme';
import { useDueReport } from '../../hooks/useDueReport';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectRunningExam } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { Remark } from '../common/Remark';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { FormCard } from './FormCard';

export function ExamListScreen({ route }: ScreenProps<'Exams'>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const { catalogue } = useServices();
  const forms = useLoaded(
    useCallback(() => catalogue.examForms(courseId), [catalogue, courseId]),
  );
  const examRuns = useAppSelector(
    state => selectRunningExam(state) !== undefined,
  );
  useDueReport('push');
  return (
    <Screen>
      <Header title={t('exam.title')} />
      <FlatList
        data={forms.value}
        renderItem={({ item, index }) => (
          <FormCard
            form={item}
            title={
              catalogue.area(item.areaId ?? '')?.title ??
              t('exam.full', { number: index + 1 })
            }
          />
        )}
        initialNumToRender={5}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <View style={layout.list}>
            <AppText color={colors.muted}>{t('exam.intro')}</AppText>
            {examRuns && <Remark tone="notice" text={t('exam.oneAtATime')} />}
          </View>
        }
        ListEmptyComponent={<Waiting on={forms} />}
      />
    </Screen>
  );
}
