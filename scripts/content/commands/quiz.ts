import fs from 'node:fs';
import path from 'node:path';
import { compileOrThrow } from '../compile/course';
import { figurePanels, type Panel } from '../pictures/panels';
import { photograph } from '../pictures/photograph';
import { answersFile, labelOf } from '../secondSolve/marks';
import { printQuestion, quizQuestions } from '../secondSolve/paper';
import { named, runCommand } from './run';

const HOW_TO_ANSWER = `Write one line for each question: "<name>: <answer>", then "# <doubt>" if you have one.
An answer is a number; a letter (choice); the letters first to last, as in BDCA (order); the letters
for 1, 2, 3 and so on (match); or "?" when the question cannot be answered.`;

await runCommand(async names => {
  const targets = named(names);
  console.log(HOW_TO_ANSWER);
  for (const target of targets) {
    const course = await compileOrThrow(target);
    const figures: Panel[] = [];
    for (const area of course.areas) {
      const questions = quizQuestions(area);
      const file = path.relative('.', answersFile(area));
      fs.mkdirSync(path.dirname(file), { recursive: true });
      console.log(`\n# ${area.id}: ${questions.length} to answer in ${file}\n`);
      console.log(questions.map(printQuestion).join('\n\n'));
      figures.push(
        ...questions.flatMap(it =>
          figurePanels(labelOf(it), it.prompt, it.figures),
        ),
      );
    }
    const name = [course.id, target.area, 'quiz'].filter(Boolean).join('.');
    for (const picture of await photograph(name, figures)) {
      console.log(`\nFigures: ${picture}`);
    }
  }
});
