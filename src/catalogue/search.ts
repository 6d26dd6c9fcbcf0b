import type { CourseOutline } from '../types/content';

export interface CourseMatch {
  course: CourseOutline;
  /** The area that matched, when the course's own title did not. */
  areaTitle?: string;
}

/** "Calculus II" and "Calculus 2" find each other. */
const NUMERALS: Record<string, string> = { i: '1', ii: '2' };

/** Words without case, accents or punctuation. */
function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@–—]+/)
    .filter(word => word && word !== 'and');
}

export function searchCourses(
  courses: CourseOutline[],
  query: string,
): CourseMatch[] {
  const wanted = wordsOf(query);
  const matches = (text: string): boolean => {
    const words = wordsOf(text);
    return wanted.every(start =>
      words.some(
        word =>
          word.startsWith(start) ||
          NUMERALS[word] === start ||
          NUMERALS[start] === word,
      ),
    );
  };
  return courses.flatMap((course): CourseMatch[] => {
    if (matches(course.title)) {
      return [{ course }];
    }
    const area = course.areas.find(it =>
      matches(`${course.title} ${it.title}`),
    );
    return area ? [{ course, areaTitle: area.title }] : [];
  });
}
