import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePractice } from '../../hooks/usePractice';
import { useServices } from '../../hooks/useServices';
import { useStateFor } from '../../hooks/useStateFor';
import { t } from '../../i18n';
import { gradeAnswer } from '../../rules/answers';
import { solutionSteps } from '../../rules/solutionSteps';
import type { Answer } from '../../types/answers';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { SettledButton } from '../common/SettledButton';
import { CardsButton } from '../solution/CardsButton';
import { SolutionActions } from '../solution/SolutionActions';
import type { Block } from '../typeset/messages';
import type { Page } from './page';
import { Stage } from './Stage';

interface StudyProps {
  page: Page;
  continueTitle: string;
  onContinue(): void;
  onPrevious?(): void;
  /** Null is "I don't know". */
  onCheck?(answer: Answer | null): void;
}

/** Takes a page from its card through hint, Check and solution to practice. */
export function Study(props: StudyProps): ReactElement {
  const { haptic } = useServices();
  const practice = usePractice(props.page);
  const page = practice.page ?? props.page;
  const { id, caption, question, card, given, seed = 0 } = page;
  const [draft, setDraft] = useStateFor<Answer | null>(id, null);
  const [hinted, setHinted] = useStateFor(id, false);
  const [opened, setOpened] = useStateFor(id, 1);

  const steps = solutionSteps(question.solution);
  const prompt: Block = { kind: 'text', text: question.prompt };
  const asked = { id, caption, figures: question.figures, blocks: [prompt] };
  const onward = (
    <SettledButton
      subject={id}
      title={props.continueTitle}
      onPress={props.onContinue}
      style={layout.grow}
    />
  );

  if (card) {
    const { title, text, figures } = card;
    return (
      <Stage
        solves
        scene={{
          id,
          caption,
          figures,
          blocks: [{ kind: 'text', title, text }],
        }}
        aids={page.offersCards && <CardsButton lessonId={question.lessonId} />}
        controls={
          <View style={layout.wrap}>
            {props.onPrevious && (
              <Button
                tone="secondary"
                title={t('player.previous')}
                onPress={props.onPrevious}
              />
            )}
            {onward}
          </View>
        }
      />
    );
  }

  if (given) {
    const allOpen =
      given.revisited || gradeAnswer(question, given.answer) === 'correct';
    const openedSteps = allOpen ? steps.length : opened;
    const more = openedSteps < steps.length;
    return (
      <Stage
        solves
        scene={{ ...asked, solution: { ...given, question, openedSteps } }}
        aids={
          <SolutionActions question={question} onPractice={practice.next} />
        }
        controls={
          <>
            {more && (
              <View style={layout.wrap}>
                <Button
                  tone="secondary"
                  icon="chevron-down"
                  title={t('solution.nextStep')}
                  onPress={() => setOpened(opened + 1)}
                  style={layout.grow}
                />
                <Button
                  tone="secondary"
                  icon="chevron-double-down"
                  title={t('solution.showAll')}
                  onPress={() => setOpened(steps.length)}
                  style={layout.grow}
                />
              </View>
            )}
            <View style={layout.wrap}>{onward}</View>
          </>
        }
      />
    );
  }

  const ready = gradeAnswer(question, draft) !== 'unreadable';
  const hint: Block = {
    kind: 'note',
    title: t('player.hint'),
    text: steps[0].title,
  };
  function check(answer: Answer | null): void {
    haptic(gradeAnswer(question, answer) === 'correct');
    (practice.page ? practice.check : props.onCheck)?.(answer);
  }
  return (
    <Stage
      solves
      scene={{
        ...asked,
        blocks: hinted ? [prompt, hint] : [prompt],
        input: {
          question,
          seed,
          answer: draft,
          onAnswer: setDraft,
          onEnter: () => ready && check(draft),
        },
      }}
      aids={
        <View style={layout.wrap}>
          {!hinted && (
            <Button
              tone="quiet"
              icon="lightbulb-on-outline"
              title={t('player.hint')}
              onPress={() => setHinted(true)}
              style={layout.grow}
            />
          )}
          <SettledButton
            subject={`${id} ${hinted}`}
            tone="quiet"
            title={t('player.giveUp')}
            onPress={() => check(null)}
            style={layout.grow}
          />
        </View>
      }
      controls={
        <Button
          title={t('player.check')}
          disabled={!ready}
          onPress={() => check(draft)}
        />
      }
    />
  );
}
