import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';
import Animated, {
  type AnimatedRef,
  useAnimatedRef,
  useReducedMotion,
} from 'react-native-reanimated';
import { space } from '../config/theme';

/** How much of what comes before stays in view above a place scrolled to. */
const CONTEXT = 90;

/** The page ends with a row of aids, which is not worth pointing down at. */
const LAST_ROW = 110;

interface StageScroll {
  ref: AnimatedRef<Animated.ScrollView>;
  handlers: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange'
  >;
  onQuestionLayout(event: LayoutChangeEvent): void;
  pastQuestion: boolean;
  moreBelow: boolean;
  toQuestion(): void;
  /** Scrolls to this far below the question, once the page has grown to hold it. */
  reveal(offset: number): void;
}

export function useStageScroll(sceneId: string): StageScroll {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const animated = !useReducedMotion();
  const sizes = useRef({ top: 0, view: 0, content: 0, questionEnd: 0 }).current;
  const wanted = useRef<number | null>(null);
  const [pastQuestion, setPastQuestion] = useState(false);
  const [moreBelow, setMoreBelow] = useState(false);

  useEffect(() => {
    wanted.current = null;
    ref.current?.scrollTo({ y: 0, animated: false });
  }, [ref, sceneId]);

  function measured(change: Partial<typeof sizes>): void {
    const { top, view, content, questionEnd } = Object.assign(sizes, change);
    setPastQuestion(top > questionEnd);
    setMoreBelow(
      view > 0 &&
        top + view < Math.max(content - LAST_ROW, questionEnd - space.lg),
    );
  }

  return {
    ref,
    pastQuestion,
    moreBelow,
    handlers: {
      onScroll: event => measured({ top: event.nativeEvent.contentOffset.y }),
      onLayout: event => measured({ view: event.nativeEvent.layout.height }),
      onContentSizeChange(_, content) {
        measured({ content });
        if (wanted.current !== null) {
          const place = sizes.questionEnd + wanted.current;
          wanted.current = null;
          ref.current?.scrollTo({
            y: place > CONTEXT * 2 ? place - CONTEXT : 0,
            animated,
          });
        }
      },
    },
    onQuestionLayout: ({ nativeEvent: { layout } }) =>
      measured({ questionEnd: layout.y + layout.height }),
    toQuestion: () => ref.current?.scrollTo({ y: 0, animated }),
    reveal(offset) {
      wanted.current = offset;
    },
  };
}
