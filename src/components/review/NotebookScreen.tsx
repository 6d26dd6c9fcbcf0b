import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { colors } from '../../config/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { useNotebook } from '../../hooks/useNotebook';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { courseIdOf, problemIdOf } from '../../rules/ids';
import { selectForecast, selectLearnedCount } from '../../store/selectors';
import { DayChart } from '../common/DayChart';
import { Deferred } from '../common/Deferred';
import { Dock } from '../common/Dock';
import { grouped } from '../common/format';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { Message } from '../common/Message';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Totals } from '../common/Totals';
import { Waiting } from '../common/Waiting';
import { Filter } from './Filter';
import { MissRow } from './MissRow';
import { ReviewButton } from './ReviewButton';

function Notebook(): ReactElement {
  const titles = useLoaded(useServices().catalogue.titles);
  const { items, courses, areas, scope, setScope } = useNotebook();
  const { due, waiting, byDay } = useAppSelector(selectForecast);
  const learned = useAppSelector(selectLearnedCount);
  const hasHistory = useAppSelector(state => state.status.hasHistory);
  const courseId = courseIdOf(scope);

  const summary = (
    <View style={layout.list}>
      <Totals
        items={[
          {
            label: t('notebook.due'),
            value: grouped(due),
            color: colors.reward,
          },
          { label: t('notebook.waiting'), value: grouped(waiting) },
          {
            label: t('review.learned'),
            value: grouped(learned),
            color: colors.right,
          },
        ]}
      />
      <Section title={t('notebook.forecast')}>
        <DayChart
          numbered
          title={t('notebook.forecast')}
          from={0}
          values={byDay}
        />
      </Section>
      {courses.length > 0 && (
        <Section title={t('notebook.open')}>
          <Filter
            label={t('notebook.courseFilter')}
            choices={[{ id: '', title: t('notebook.allCourses') }, ...courses]}
            chosen={courseId}
            onChoose={setScope}
          />
          {areas.length > 0 && (
            <Filter
              key={courseId}
              label={t('notebook.areaFilter')}
              choices={[
                { id: courseId, title: t('notebook.allAreas') },
                ...areas,
              ]}
              chosen={scope}
              onChoose={setScope}
            />
          )}
        </Section>
      )}
    </View>
  );

  return (
    <Dock
      controls={
        <View style={layout.row}>
          <ReviewButton />
        </View>
      }
    >
      <FlatList
        data={titles.value ? items : []}
        keyExtractor={item => item.questionId}
        renderItem={({ item }) => (
          <MissRow
            item={item}
            title={titles.value?.[problemIdOf(item.questionId)] ?? ''}
          />
        )}
        initialNumToRender={4}
        windowSize={3}
        tabIndex={0}
        contentContainerStyle={[layout.page, layout.list]}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          titles.value && hasHistory ? (
            <Message
              icon="notebook-check-outline"
              title={t('notebook.empty')}
              hint={t('notebook.emptyHint')}
            />
          ) : (
            <Waiting on={titles} />
          )
        }
      />
    </Dock>
  );
}

export function NotebookScreen(): ReactElement {
  return (
    <Screen>
      <Header title={t('notebook.title')} />
      <Deferred>
        <Notebook />
      </Deferred>
    </Screen>
  );
}
