import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { t } from '../../i18n';
import { dealOrder } from '../../rules/shuffle';
import type { ChoiceKey } from '../../types/content';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { speechOf, TileFace, tileStyles } from './TileFace';
import type { AnswerInputProps } from './types';

export function ChoiceInput({
  question,
  seed,
  answer,
  onAnswer,
}: AnswerInputProps<ChoiceKey>): ReactElement {
  const { accent } = useWorld();
  return (
    <View
      role="radiogroup"
      aria-label={t('player.options')}
      style={layout.list}
    >
      {dealOrder(question, seed).map(option => {
        const chosen = answer?.type === 'choice' && answer.option === option;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            label={speechOf(question, question.options[option])}
            onPress={() => onAnswer({ type: 'choice', option })}
            style={[tileStyles.tile, chosen && { borderColor: accent }]}
          >
            <Icon
              name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
              color={chosen ? accent : colors.faint}
            />
            <TileFace question={question} text={question.options[option]} />
          </Touchable>
        );
      })}
    </View>
  );
}
