export type Measure =
  | 'lessons'
  | 'perfectLessons'
  | 'streak'
  | 'xp'
  | 'reviews'
  | 'learned'
  | 'exams';

export type Measures = Partial<Record<Measure, number>>;

export interface Goal {
  id: string;
  measure: Measure;
  target: number;
}

export function goalsReached(
  goals: readonly Goal[],
  measures: Measures,
): string[] {
  return goals
    .filter(goal => (measures[goal.measure] ?? 0) >= goal.target)
    .map(goal => goal.id);
}
