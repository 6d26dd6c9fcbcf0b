import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { colors, space } from '../../config/theme';
import { t } from '../../i18n';
import { dealOrder } from '../../rules/shuffle';
import type { OrderKey } from '../../types/content';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { speechOf, TileFace, tileStyles } from './TileFace';
import type { AnswerInputProps } from './types';
import { widestWord } from './widestWord';

interface OrderInputProps extends AnswerInputProps<OrderKey> {
  /** Scrolls when a step is dragged to its edge. */
  page: AnimatedRef<Animated.ScrollView>;
}

export function OrderInput({
  question,
  seed,
  answer,
  onAnswer,
  page,
}: OrderInputProps): ReactElement {
  const steps = useMemo(
    () =>
      (answer?.type === 'order'
        ? answer.sequence
        : dealOrder(question, seed)
      ).map(String),
    [answer, question, seed],
  );

  // Where a step needs the whole width, its arrows wrap below it.
  const flexBasis =
    widestWord(question, question.steps) * useWindowDimensions().fontScale;

  function move(from: number, to: number): void {
    if (from !== to) {
      const sequence = steps.map(Number);
      sequence.splice(to, 0, ...sequence.splice(from, 1));
      onAnswer({ type: 'order', sequence });
    }
  }

  function renderStep({
    item,
    index,
  }: {
    item: string;
    index: number;
  }): ReactElement {
    const text = question.steps[Number(item)];
    const step = speechOf(question, text);
    return (
      <View style={[tileStyles.tile, styles.tile]}>
        <View
          accessible
          role="group"
          aria-label={t('player.place', {
            place: index + 1,
            total: steps.length,
            step,
          })}
          style={[layout.row, styles.step, { flexBasis }]}
        >
          <Icon name="drag-vertical" size={20} color={colors.faint} />
          <TileFace question={question} text={text} />
        </View>
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-up"
            label={t('player.moveUp', { step })}
            disabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('player.moveDown', { step })}
            disabled={index === steps.length - 1}
            onPress={() => move(index, index + 1)}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={layout.list}>
      <AppText variant="caption">{t('player.orderHelp')}</AppText>
      <Sortable.Grid
        columns={1}
        rowGap={space.sm}
        data={steps}
        renderItem={renderStep}
        scrollableRef={page}
        activeItemScale={1.03}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  arrows: { flexDirection: 'row' },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingLeft: space.xs,
    paddingVertical: space.sm,
  },
});
