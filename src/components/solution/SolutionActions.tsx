import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShare } from '../../hooks/useShare';
import { t } from '../../i18n';
import type { Question } from '../../types/content';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { CardsButton } from './CardsButton';

interface SolutionActionsProps {
  question: Question;
  /** Absent when there is no other question like this one. */
  onPractice?(): void;
}

export function SolutionActions({
  question,
  onPractice,
}: SolutionActionsProps): ReactElement {
  const share = useShare();
  return (
    <View style={layout.wrap}>
      {onPractice && (
        <Button
          tone="secondary"
          icon="shuffle-variant"
          title={t('solution.tryAnother')}
          onPress={onPractice}
          style={layout.grow}
        />
      )}
      <CardsButton lessonId={question.lessonId} style={layout.grow} />
      <Button
        tone="quiet"
        icon="flag-outline"
        title={t('solution.report')}
        onPress={() => share('solution.reportText', question.id)}
        style={layout.grow}
      />
    </View>
  );
}
