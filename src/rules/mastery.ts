import type { AreaMastery } from '../types/records';

const WINDOW = 20;

export function withAttempt(
  before: AreaMastery | undefined,
  areaId: string,
  wasRight: boolean,
): AreaMastery {
  const recent = [...(before?.recent ?? []), wasRight].slice(-WINDOW);
  const seen = recent.length;
  const correct = recent.filter(Boolean).length;
  return { areaId, seen, correct, mastery: correct / seen, recent };
}
