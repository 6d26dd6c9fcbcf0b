/** A small catalogue whose keys the tests know. */

const KEYS = {
  number: row => ({
    type: 'number',
    answer: [9.81, 1.62, 3.71][row - 1],
    answerText: ['9.81', '1.62', '3.71'][row - 1],
    tolerance: 0.01,
    precision: { decimals: 2 },
    unit: 'm/s²',
    slips: [{ value: 19.62, why: 'That doubles it.' }],
  }),
  order: () => ({
    type: 'order',
    steps: ['Lift', 'Drop', 'Land'],
    reasons: ['It needs height.', 'It was lifted.', 'It fell.'],
  }),
  choice: () => ({
    type: 'choice',
    options: ['Up', 'Down', 'Left', 'Right'],
    correctIndex: 1,
    whyWrong: [
      'Nothing lifts it.',
      '',
      'No wind blows left.',
      'No wind blows right.',
    ],
    shuffle: true,
  }),
  match: () => ({
    type: 'match',
    pairs: [
      { left: 'Mass', right: 'kg' },
      { left: 'Time', right: 's' },
      { left: 'Force', right: 'N' },
    ],
    reasons: ['Kilograms.', 'Seconds.', 'Newtons.'],
  }),
};

export function questionOf(
  type,
  { areaId = 'physics.falling', name = type, row = 1, lesson = 'first' } = {},
) {
  const id = `${areaId}.${name}.${row}`;
  return {
    id,
    problemId: `${areaId}.${name}`,
    areaId,
    lessonId: `${areaId}.${lesson}`,
    skill: 1,
    title: `Title of ${areaId}.${name}`,
    prompt: `Prompt of ${id}`,
    solution:
      '### Look\n\nFirst working\n\n### Think\n\nSecond working\n\n### Check\n\nThird working',
    takeaway: 'Things fall.',
    ...KEYS[type](row),
  };
}

/** `areas` maps an area's name to its lessons, and each lesson to its problems. */
function courseOf(course, areas, formMinutes) {
  const content = {
    course,
    areas: [],
    lessons: [],
    questions: [],
    examForms: [],
  };
  const outline = { ...course, areas: [] };
  for (const [areaName, lessons] of Object.entries(areas)) {
    const areaId = `${course.id}.${areaName}`;
    const area = { id: areaId, title: `About ${areaName}`, lessons: [] };
    content.areas.push({ id: areaId, courseId: course.id, title: area.title });
    outline.areas.push(area);
    for (const [lesson, names] of Object.entries(lessons)) {
      const heading = {
        id: `${areaId}.${lesson}`,
        title: `The ${lesson} ${areaName} lesson`,
      };
      const problems = names.map(name => [
        name,
        name.startsWith('number') ? 3 : 1,
      ]);
      area.lessons.push({ ...heading, problems });
      content.lessons.push({
        ...heading,
        teachingCards: [
          { title: 'Idea', text: 'The idea card' },
          { title: 'Rule', text: 'The rule card' },
        ],
      });
      for (const [name, rows] of problems) {
        for (let row = 1; row <= rows; row++) {
          content.questions.push(
            questionOf(name.split('-')[0], { areaId, name, row, lesson }),
          );
        }
      }
    }
  }
  content.examForms = formMinutes.map((timeLimitMin, at) => ({
    id: `${course.id}.exam-${at + 1}`,
    courseId: course.id,
    timeLimitMin,
    questionIds: content.areas.flatMap(({ id }) => [
      `${id}.choice.1`,
      `${id}.number.2`,
    ]),
  }));
  return { content, outline };
}

export const DRILLS = Array.from({ length: 30 }, (_, at) => `choice-${at}`);

const COURSES = [
  courseOf(
    {
      id: 'physics',
      title: 'Physics',
      field: 'science',
      isFree: true,
      hasMockExams: true,
      order: 1,
    },
    {
      falling: {
        first: ['number', 'order', 'choice', 'match'],
        second: ['choice-b', 'number-b'],
      },
      sliding: { first: ['choice', 'number'], second: DRILLS },
    },
    [1, 60],
  ),
  courseOf(
    {
      id: 'rockets',
      title: 'Rockets',
      field: 'engineering',
      isFree: false,
      hasMockExams: true,
      order: 2,
    },
    {
      thrust: { first: ['choice', 'number'] },
      orbits: { first: ['choice', 'number'] },
    },
    [30],
  ),
];

const contentOf = id =>
  COURSES.find(it => id.startsWith(it.outline.id)).content;

export const testContent = {
  index: { version: 'test', courses: COURSES.map(it => it.outline) },
  async loadArea(id) {
    const { lessons, questions } = contentOf(id);
    const inArea = it => it.id.startsWith(`${id}.`);
    return {
      lessons: lessons.filter(inArea),
      questions: questions.filter(inArea),
    };
  },
  loadExamForms: async id => contentOf(id).examForms,
  loadTitles: async () =>
    Object.fromEntries(
      COURSES.flatMap(it => it.content.questions).map(it => [
        it.problemId,
        it.title,
      ]),
    ),
};
