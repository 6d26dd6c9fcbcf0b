import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useStateFor } from '../../hooks/useStateFor';
import { t } from '../../i18n';
import { layout } from '../common/layout';
import type { Scene } from '../player/scene';
import type { BlockLayout } from '../typeset/messages';
import { Typeset } from '../typeset/Typeset';
import { solutionBlocks } from './solutionBlocks';
import { Verdict } from './Verdict';

interface SolutionViewProps extends Pick<Scene, 'id' | 'solution'> {
  /** Told how far down this view the newly opened part starts. */
  onOpen(offset: number): void;
}

/** Stays mounted and out of sight between solutions, so its WebView is warm. */
export function SolutionView({
  id,
  solution,
  onOpen,
}: SolutionViewProps): ReactElement {
  const textId = solution ? id : 'idle';
  const verdictHeight = useRef(0);
  const [shownBlocks, setShownBlocks] = useStateFor(textId, 0);

  function follow(blocks: BlockLayout[]): void {
    if (blocks.length > shownBlocks && !solution?.revisited) {
      onOpen(
        shownBlocks &&
          verdictHeight.current + space.xl + blocks[shownBlocks].top,
      );
      setShownBlocks(blocks.length);
    }
  }

  return (
    <View style={solution ? layout.stack : [layout.hidden, styles.idle]}>
      {solution && (
        <View
          key={id}
          onLayout={event =>
            (verdictHeight.current = event.nativeEvent.layout.height)
          }
        >
          <Verdict {...solution} />
        </View>
      )}
      <View style={layout.card}>
        <Typeset
          id={textId}
          blocks={
            solution
              ? solutionBlocks(
                  solution.question,
                  solution.answer,
                  solution.openedSteps,
                  t,
                )
              : []
          }
          figures={solution?.question.figures}
          onShown={follow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  idle: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    height: 48,
    overflow: 'hidden',
  },
});
