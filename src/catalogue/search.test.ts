import { searchCourses } from './search';

const COURSES = [
  { title: 'Calculus I', areas: [{ title: 'L’Hôpital’s Rule' }] },
  { title: 'Calculus II', areas: [{ title: 'Series' }] },
  { title: 'FE Electrical & Computer', areas: [{ title: 'Op-Amps' }] },
];

test.each([
  ['', [0, 1, 2]],
  [' CALC ', [0, 1]],
  ['calculus 2', [1]],
  ["l'hopital", [0]],
  ['electrical and computer', [2]],
  ['op amp', [2]],
  ['series calculus', [1]],
  ['(z.*', []],
])('"%s" finds courses %j', (query, found) => {
  expect(
    searchCourses(COURSES, query).map(it => COURSES.indexOf(it.course)),
  ).toEqual(found);
});
