import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { fonts, PINNED_TEXT_SCALE, space } from '../../config/theme';
import { t } from '../../i18n';
import {
  MAX_EXPONENT,
  MAX_TYPED_LENGTH,
  readNumber,
} from '../../rules/numberInput';
import type { NumberKey, Precision } from '../../types/content';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { Remark } from '../common/Remark';
import { Keypad } from './Keypad';
import type { AnswerInputProps } from './types';

interface NumberInputProps extends AnswerInputProps<NumberKey> {
  /** A hardware keyboard's Enter. */
  onEnter?(): void;
}

function wanted(precision: Precision | undefined): string {
  if (!precision) {
    return t('number.exact');
  }
  if ('significant' in precision) {
    return t('number.significant', { count: precision.significant });
  }
  return precision.decimals === 0
    ? t('number.whole')
    : t('number.decimals', { count: precision.decimals });
}

export function NumberInput({
  question,
  answer,
  onAnswer,
  onEnter,
}: NumberInputProps): ReactElement {
  const typed = answer?.type === 'number' ? answer.typed : '';
  const reading = readNumber(typed, question.unit);
  const onType = (text: string): void =>
    onAnswer({ type: 'number', typed: text });
  const onEdit = useLatestCallback((edit: (text: string) => string) =>
    onType(edit(typed)),
  );

  return (
    <View style={styles.input}>
      {'cause' in reading &&
        reading.cause !== 'empty' &&
        reading.cause !== 'unfinished' && (
          <Remark
            text={t(`number.unreadable.${reading.cause}`, {
              length: MAX_TYPED_LENGTH,
              exponent: MAX_EXPONENT,
            })}
          />
        )}
      {'plain' in reading && /,|\d\s+\d/.test(typed) && (
        <Remark
          tone="notice"
          text={t('number.readAs', { plain: reading.plain })}
        />
      )}
      <Field
        key={question.id}
        label={t('number.field')}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={onEnter}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="none"
        showSoftInputOnFocus={false}
        maxLength={MAX_TYPED_LENGTH * 2}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.typed}
        trailing={
          <View style={styles.wanted}>
            {question.unit !== undefined && (
              <AppText variant="strong">{question.unit}</AppText>
            )}
            <AppText variant="caption" style={styles.precision}>
              {wanted(question.precision)}
            </AppText>
          </View>
        }
      />
      <Keypad onEdit={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: space.sm },
  typed: { fontFamily: fonts.displayMedium, fontSize: 21 },
  wanted: { maxWidth: '50%', alignItems: 'flex-end', paddingVertical: 2 },
  precision: { fontSize: 12, textAlign: 'right' },
});
