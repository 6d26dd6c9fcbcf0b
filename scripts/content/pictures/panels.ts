import type { Block } from '../../../src/components/typeset/messages';
import { solutionSteps } from '../../../src/rules/solutionSteps';
import type { Card, Figures, Question } from '../../../src/types/content';
import { explanationsOf } from '../checks/readability';
import { cardsIn, problemsIn, questionsOf } from '../compile/contents';
import type { CompiledArea } from '../compile/types';
import { tileColumns } from '../compile/variant';
import { labelOf } from '../secondSolve/marks';

/** One phone-wide card of a picture. */
export interface Panel {
  caption: string;
  blocks: Block[];
  figures?: Figures;
}

export function figurePanels(
  caption: string,
  text: string,
  figures?: Figures,
): Panel[] {
  return (text.match(/^!\[.*$/gm) ?? []).map(image => ({
    caption,
    blocks: [{ kind: 'text', text: image }],
    figures,
  }));
}

function cardPanel({ title, text, figures }: Card): Panel {
  return { caption: 'card', blocks: [{ kind: 'text', title, text }], figures };
}

function questionPanel(question: Question): Panel {
  const list = (items: string[]): string =>
    items.map(it => `- ${it}`).join('\n');
  return {
    caption: labelOf(question),
    figures: question.figures,
    blocks: [
      { kind: 'text', text: question.prompt },
      ...tileColumns(question).map(
        (it): Block => ({ kind: 'note', text: list(it) }),
      ),
      ...solutionSteps(question.solution).map(
        (it): Block => ({ kind: 'step', ...it }),
      ),
      { kind: 'takeaway', text: question.takeaway },
      { kind: 'note', text: list(explanationsOf(question)) },
    ],
  };
}

/** The panels for the id of an area (its figures), lesson, problem or question. */
export function panelsFor(id: string, area: CompiledArea): Panel[] {
  const questions = questionsOf(problemsIn([area]));
  const firstRows = questions.filter(it => it.id.endsWith('.1'));
  if (id === area.id) {
    return [
      ...cardsIn([area]).flatMap(({ card }) =>
        figurePanels(`card: ${card.title}`, card.text, card.figures),
      ),
      ...firstRows.flatMap(it =>
        figurePanels(labelOf(it), `${it.prompt}\n${it.solution}`, it.figures),
      ),
    ];
  }
  const cards = area.lessons.find(lesson => lesson.id === id)?.cards ?? [];
  return [
    ...cards.map(it => cardPanel(it.card)),
    ...[
      ...firstRows.filter(it => it.lessonId === id),
      ...questions.filter(it => it.id === id || it.problemId === id),
    ].map(questionPanel),
  ];
}
