import { type Area, type Course, words } from './courses';
import {
  type Change,
  FIGURE,
  options,
  orderProblem,
  type Problem,
  writtenChoice,
} from './problems';

/** How to spoil the sound course or its area, and the cause to be told. */
type Case = [
  name: string,
  spoil: (area: Area, course: Course) => unknown,
  cause: RegExp,
];

const problemsOf = (area: Area): Problem[] =>
  area.lessons.flatMap(lesson => lesson.problems);

function changeFirst(area: Area, count: number, change: Change): void {
  problemsOf(area)
    .slice(0, count)
    .forEach(problem => Object.assign(problem, change));
}

function shortenLessons(area: Area, length: number): void {
  area.lessons.forEach(lesson => lesson.problems.splice(length));
}

function thinExamPrep(area: Area, course: Course): void {
  course.examPrep = 'true';
  shortenLessons(area, 4);
}

function addTellingChoices(area: Area): void {
  [...'vwxyz'].forEach((id, at) =>
    area.lessons[at % 3].problems.push({
      ...writtenChoice(id),
      ...options('The long and careful one', 'one', 'two', 'six'),
    }),
  );
}

function makeTriplets(area: Area): void {
  area.lessons.forEach((lesson, at) => {
    lesson.problems[2].prompt = `Depot ${at} has @{a} crates of @{b} jars.`;
  });
}

function setCard(area: Area, text: string): void {
  area.lessons[0].cards[0].text = text;
}

function askForFigures(area: Area): void {
  area.figures = 'true';
  changeFirst(area, 2, { figures: [FIGURE] });
}

function setExam(course: Course, questions: string, areaForms: string): void {
  course.exam = { minutes: '30', types: ['choice'], areaForms };
  course.areas[0].examQuestions = questions;
}

const TWO_STEPS = ['Read', 'Solve'].map(title => ({ title, text: 'Do so.' }));

// prettier-ignore
export const FAULTY_COURSES: Case[] = [
  ['a false line in a card', area => setCard(area, `${words(40)} $2 + 2 = 5$`), /card "Idea": false line/],
  ['raw maths in a card', area => setCard(area, `${words(40)} costs $5`), /card "Idea": a \$ is left as raw text/],
  ['a short card', area => setCard(area, `${words(38)} $a + b + c$`), /has 39 words; it needs 40 to 120/],
  ['a long card', area => setCard(area, words(121)), /has 121 words/],
  ['one card', area => area.lessons[0].cards.pop(), /lesson one: has 1 cards; it needs 2 to 4/],
  ['five cards', ({ lessons: [{ cards }] }) => cards.push(...cards, cards[0]), /has 5 cards/],
  ['a short lesson', area => shortenLessons(area, 4), /lesson one: has 4 problems; it needs 5 to 8/],
  ['a long lesson', area => area.lessons[0].problems.push(...[...'xyz'].map(orderProblem)), /has 9 problems/],
  ['five skills', area => area.skills.pop(), /has 5 skills/],
  ['two lessons', area => area.lessons.pop(), /has 2 lessons/],
  ['too few problems', area => shortenLessons(area, 4), /has 12 problems; it needs 15/],
  ['too few questions', area => shortenLessons(area, 3), /has 15 questions; it needs 24/],
  ['a short exam lesson', thinExamPrep, /has 4 problems; it needs 6 to 8/],
  ['too few exam problems', thinExamPrep, /has 12 problems; it needs 18/],
  ['too few exam questions', thinExamPrep, /has 24 questions; it needs 32/],
  ['two question types', area => shortenLessons(area, 2), /has 2 question types/],
  ['under a third chained', area => changeFirst(area, 13, { kind: 'apply' }), /has 5 chain problems; it needs 6/],
  ['over a fifth recall', area => changeFirst(area, 4, { kind: 'recall' }), /has 4 recall problems; it needs 0 to 3/],
  ['a neglected skill', area => changeFirst(area, 7, { skill: '2' }), /has 1 problems for skill 1/],
  ['too few problems with figures', askForFigures, /has 2 problems with a figure/],
  ['no card with a figure', askForFigures, /has 0 cards with a figure/],
  ['too little for two exam forms', (_, course) => setExam(course, '4', 'false'), /has 6 problems of the exam's types \(choice\); it needs 8/],
  ['too little for an area form', (_, course) => setExam(course, '1', 'true'), /exam's types \(choice\); it needs 10/],
  ['a problem id used twice', area => changeFirst(area, 2, { id: 'twin' }), /the id depots.jars.twin is used twice/],
  ['a lesson id used twice', area => Object.assign(area.lessons[1], { id: 'one' }), /the id depots.jars.one is used twice/],
  ['short solutions', area => changeFirst(area, 1, { steps: TWO_STEPS }), /solutions average 2.94 steps/],
  ['right options that are often longest', addTellingChoices, /longest in 5 of 11 choice problems/],
  ['a second problem alike but for its numbers', makeTriplets, /jars-two-c: is the same as depots.jars.jars-one-c/],
  ['a third problem alike but for its numbers', makeTriplets, /jars-three-c: is the same as depots.jars.jars-one-c/],
  ['a stock explanation', area => changeFirst(area, 4, { takeaway: 'Take care.' }), /4 problems share the explanation "Take care."/],
  ['no areas', (_, course) => course.areas.pop(), /lists no area at all/],
];
