import type { AreaScore, ExamSession } from '../types/records';
import { areaIdOf } from './ids';

const MINUTE_MS = 60_000;

/** Setting the clock back gives no time back. */
export function elapsedMs(exam: ExamSession, now: Date): number {
  return Math.max(exam.elapsedMs, now.getTime() - Date.parse(exam.startedAt));
}

export function remainingMs(exam: ExamSession, now: Date): number {
  return Math.max(0, exam.timeLimitMin * MINUTE_MS - elapsedMs(exam, now));
}

/** A blank counts as wrong in its area. */
export function scoreByArea(
  questionIds: string[],
  rightIds: string[],
): AreaScore[] {
  const countIn = (ids: string[], areaId: string): number =>
    ids.filter(id => areaIdOf(id) === areaId).length;
  return [...new Set(questionIds.map(areaIdOf))].map(areaId => ({
    areaId,
    correct: countIn(rightIds, areaId),
    total: countIn(questionIds, areaId),
  }));
}

export function totalScore(
  exam: ExamSession,
): Record<'correct' | 'total' | 'share', number> {
  const correct = exam.areaScores.reduce((sum, area) => sum + area.correct, 0);
  const total = exam.questionIds.length;
  return { correct, total, share: correct / Math.max(1, total) };
}
