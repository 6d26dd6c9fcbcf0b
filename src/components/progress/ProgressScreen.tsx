import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { plusDays } from '../../rules/days';
import { selectToday } from '../../store/selectors';
import type { AreaOutline } from '../../types/content';
import { DayChart } from '../common/DayChart';
import { Deferred } from '../common/Deferred';
import { grouped } from '../common/format';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { AreaBar } from './AreaBar';

const CHART_DAYS = 30;
const FIRST_DAY = 1 - CHART_DAYS;

function XpChart(): ReactElement {
  const today = useAppSelector(selectToday);
  const logs = useAppSelector(state => state.records.dayLog);
  const values = Array.from(
    { length: CHART_DAYS },
    (_, at) => logs[plusDays(today, FIRST_DAY + at)]?.xp ?? 0,
  );
  const total = grouped(values.reduce((sum, xp) => sum + xp));
  return (
    <Section title={t('progress.xp')} hint={t('progress.total', { total })}>
      <DayChart title={t('progress.xp')} from={FIRST_DAY} values={values} />
    </Section>
  );
}

function Mastery({ id, title }: AreaOutline): ReactElement {
  const record = useAppSelector(state => state.records.areaMastery[id]);
  const { correct = 0, seen = 0, mastery = 0 } = record ?? {};
  return (
    <AreaBar title={title} correct={correct} total={seen}>
      <ProgressBar label={title} value={mastery} />
    </AreaBar>
  );
}

export function ProgressScreen(): ReactElement {
  const course = useActiveCourse();
  return (
    <Screen inTabs>
      <Header title={t('tabs.Progress')} back={false} />
      <Deferred>
        <FlatList
          data={course?.areas}
          renderItem={({ item }) => <Mastery {...item} />}
          initialNumToRender={4}
          tabIndex={0}
          contentContainerStyle={[layout.page, layout.list]}
          ListHeaderComponent={
            <View style={layout.stack}>
              <XpChart />
              <Section
                title={t('progress.mastery', { course: course?.title })}
                hint={t('progress.masteryHint')}
              />
            </View>
          }
        />
      </Deferred>
    </Screen>
  );
}
