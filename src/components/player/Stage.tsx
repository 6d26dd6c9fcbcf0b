import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useStageScroll } from '../../hooks/useStageScroll';
import { ChoiceInput } from '../answers/ChoiceInput';
import { MatchInput } from '../answers/MatchInput';
import { NumberInput } from '../answers/NumberInput';
import { OrderInput } from '../answers/OrderInput';
import { AppText } from '../common/AppText';
import { Dock } from '../common/Dock';
import { layout } from '../common/layout';
import { SolutionView } from '../solution/SolutionView';
import { Typeset } from '../typeset/Typeset';
import type { Scene } from './scene';
import { BackToQuestion, MoreBelow } from './ScrollCues';

interface StageProps {
  scene: Scene;
  /** Solutions will follow, so their WebView is started ahead. */
  solves?: boolean;
  /** At the end of the page. */
  aids?: ReactNode;
  /** Pinned, under any keypad. */
  controls: ReactNode;
}

/** The one page on which lessons, reviews, exams and solutions are all shown. */
export function Stage({
  scene,
  solves,
  aids,
  controls,
}: StageProps): ReactElement {
  const { accent } = useWorld();
  const { id, input } = scene;
  const question = input?.question;
  const scroll = useStageScroll(id);
  // What stands below the text comes a frame after it, so as not to delay it.
  const [shownId, setShownId] = useState<string>();
  const shown = shownId === id;

  return (
    <Dock
      controls={
        <>
          {(shown || !solves) && input && question?.type === 'number' && (
            <NumberInput {...input} question={question} />
          )}
          {controls}
        </>
      }
    >
      <Animated.ScrollView
        ref={scroll.ref}
        {...scroll.handlers}
        tabIndex={0}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[layout.page, styles.page]}
      >
        <View style={layout.card} onLayout={scroll.onQuestionLayout}>
          <AppText role="heading" variant="overline" color={accent}>
            {scene.caption}
          </AppText>
          <Typeset
            id={id}
            blocks={scene.blocks}
            figures={scene.figures}
            onShown={() => requestAnimationFrame(() => setShownId(id))}
          />
        </View>
        {shown && input && question?.type !== 'number' && (
          <View key={id}>
            {question?.type === 'choice' && (
              <ChoiceInput {...input} question={question} />
            )}
            {question?.type === 'match' && (
              <MatchInput {...input} question={question} />
            )}
            {question?.type === 'order' && (
              <OrderInput {...input} question={question} page={scroll.ref} />
            )}
          </View>
        )}
        {(scene.solution || (solves && shownId)) && (
          <SolutionView
            id={id}
            solution={scene.solution}
            onOpen={scroll.reveal}
          />
        )}
        {shown && aids}
      </Animated.ScrollView>
      {scene.solution && scroll.pastQuestion && (
        <BackToQuestion onPress={scroll.toQuestion} />
      )}
      {scroll.moreBelow && <MoreBelow />}
    </Dock>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, paddingTop: 0 },
});
