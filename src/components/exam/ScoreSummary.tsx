import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { totalScore } from '../../rules/exams';
import type { ExamSession } from '../../types/records';
import { AppText } from '../common/AppText';
import { percentOf } from '../common/format';
import { layout } from '../common/layout';
import { Section } from '../common/Section';
import { AreaBar } from '../progress/AreaBar';

interface ScoreSummaryProps {
  exam: ExamSession;
}

export function ScoreSummary({ exam }: ScoreSummaryProps): ReactElement {
  const { accent } = useWorld();
  const course = useServices().catalogue.course(exam.formId);
  const { share, ...score } = totalScore(exam);
  const areas = (course?.areas ?? []).flatMap(({ id, title }) =>
    exam.areaScores
      .filter(it => it.areaId === id)
      .map(it => ({ ...it, title })),
  );
  return (
    <View style={layout.stack}>
      <View style={[layout.sheet, styles.total, { borderColor: accent }]}>
        <AppText centered variant="overline">
          {course?.title}
        </AppText>
        <AppText variant="hero" color={accent}>
          {t('common.percent', { value: percentOf(share) })}
        </AppText>
        <AppText variant="strong">{t('exam.score', score)}</AppText>
      </View>
      <Section title={t('exam.byArea')}>
        {areas.map(({ areaId, ...area }) => (
          <AreaBar key={areaId} {...area}>
            <View style={styles.bar}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${percentOf(area.correct / area.total)}%`,
                    backgroundColor: accent,
                  },
                ]}
              />
            </View>
          </AreaBar>
        ))}
      </Section>
      <Section title={t('exam.questions')} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: 2 },
  bar: { height: 10, borderRadius: 5, backgroundColor: colors.glassLine },
});
