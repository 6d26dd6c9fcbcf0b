import { z } from 'zod';
import type { SingleRecords, TableRecords } from '../../types/records';

const count = z.int().nonnegative();
const share = z.number().min(0).max(1);
const day = z.iso.date();
const moment = z.iso.datetime();
const id = z.string();
const ids = z.array(id);

const answer = z.discriminatedUnion('type', [
  z.object({ type: z.literal('choice'), option: count }),
  z.object({ type: z.literal('order'), sequence: z.array(count) }),
  z.object({ type: z.literal('match'), partners: z.array(count.nullable()) }),
  z.object({ type: z.literal('number'), typed: z.string() }),
]);

const examSession = z.object({
  id,
  formId: id,
  questionIds: ids,
  timeLimitMin: z.int().positive(),
  seed: count,
  startedAt: moment,
  elapsedMs: count,
  answers: z.record(id, z.object({ answer, at: moment, day })),
  flagged: ids,
  state: z.enum(['in_progress', 'submitted']),
  areaScores: z.array(z.object({ areaId: id, correct: count, total: count })),
});

type Stored = SingleRecords & TableRecords;

/** Storage format 1. */
export const SCHEMAS: { [Name in keyof Stored]: z.ZodType<Stored[Name]> } = {
  profile: z.object({
    name: z.string(),
    avatarId: count,
    dailyGoalXp: z.int().positive(),
    reminderTime: z.iso.time({ precision: -1 }).nullable(),
    createdAt: moment,
  }),
  wallet: z.object({ xpTotal: count, gems: count, streakFreezes: count }),
  streak: z.object({
    current: count,
    longest: count,
    lastActiveDate: day.nullable(),
  }),
  entitlement: z.object({
    unlocked: z.boolean(),
    orderId: id.nullable(),
    unlockedAt: moment.nullable(),
  }),
  activeCourse: z.object({ courseId: id }),
  session: z.object({
    id,
    lessonId: id.nullable(),
    seed: count,
    queue: ids,
    results: z.array(
      z.object({
        questionId: id,
        correct: z.boolean(),
        next: z.union([count, z.literal('learned'), z.null()]),
      }),
    ),
    xp: count,
    gems: count,
    streakGained: count,
    achievementIds: ids,
  }),
  dayLog: z.object({
    date: day,
    xp: count,
    counted: z.boolean(),
    goalPaid: z.boolean(),
  }),
  lessonProgress: z.object({
    lessonId: id,
    completed: z.boolean(),
    bestAccuracy: share,
    plays: count,
  }),
  areaMastery: z.object({
    areaId: id,
    seen: count,
    correct: count,
    mastery: share,
    recent: z.array(z.boolean()),
  }),
  reviewItem: z.object({
    questionId: id,
    intervalDays: z.int().positive(),
    ease: z.number().min(1.3).max(3),
    dueDate: day,
    reps: count,
  }),
  miss: z.object({
    missedAt: moment,
    answer: answer.nullable(),
    lapses: count,
    reviewed: z.boolean(),
    learnedOn: day.nullable(),
  }),
  runningExam: examSession,
  examSession,
  reviewCalendar: z.record(z.string().regex(/^[\d-]{10} \d+$/), count),
  achievementUnlock: z.object({ achievementId: id, at: moment }),
};
