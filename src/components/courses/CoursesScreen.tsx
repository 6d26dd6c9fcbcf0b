import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { searchCourses } from '../../catalogue/search';
import { colors, space } from '../../config/theme';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { useServices } from '../../hooks/useServices';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../i18n';
import { FIELDS } from '../../types/content';
import { Deferred } from '../common/Deferred';
import { Field } from '../common/Field';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Message } from '../common/Message';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { CourseRow } from './CourseRow';

const LONGEST_QUERY = 80;

export function CoursesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const firstRun = useActiveCourse() === undefined;
  // A double tap on the welcome's Continue must not choose a course.
  const untouchable = !useSettled('') && firstRun;
  const matches = searchCourses(useServices().catalogue.courses, query);
  const sections = FIELDS.map(key => ({
    key,
    data: matches.filter(match => match.course.field === key),
  })).filter(section => section.data.length > 0);

  return (
    <Screen>
      <Header title={t('courses.title')} back={!firstRun} />
      <View style={[layout.column, styles.search]}>
        <Field
          label={t('courses.search')}
          value={query}
          onChangeText={setQuery}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          leading={<Icon name="magnify" color={colors.muted} />}
        />
      </View>
      <Deferred>
        <SectionList
          sections={sections}
          keyExtractor={match => match.course.id}
          renderItem={({ item }) => <CourseRow {...item} />}
          renderSectionHeader={({ section }) => (
            <Section title={t(`fields.${section.key}`)} />
          )}
          stickySectionHeadersEnabled={false}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          style={untouchable && styles.untouchable}
          contentContainerStyle={[layout.page, layout.list]}
          ListEmptyComponent={
            <Message
              icon="telescope"
              title={t('courses.noMatch')}
              hint={t('courses.noMatchHint')}
            />
          }
        />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  untouchable: { pointerEvents: 'none' },
});
