import type { Answer } from './answers';

/** A local calendar date, `yyyy-MM-dd`. */
export type Day = string;

export type StudyContext = 'lesson' | 'review' | 'exam';

export interface Profile {
  name: string;
  avatarId: number;
  dailyGoalXp: number;
  reminderTime: string | null;
  createdAt: string;
}

export interface Wallet {
  xpTotal: number;
  gems: number;
  streakFreezes: number;
}

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
}

export interface DayLog {
  date: Day;
  xp: number;
  counted: boolean;
  goalPaid: boolean;
}

export interface Attempt {
  id: string;
  questionId: string;
  correct: boolean;
  at: string;
  context: StudyContext;
}

export interface LessonProgress {
  lessonId: string;
  completed: boolean;
  bestAccuracy: number;
  plays: number;
}

export interface AreaMastery {
  areaId: string;
  seen: number;
  correct: number;
  mastery: number;
  /** The results that the three figures count, oldest first. */
  recent: boolean[];
}

export interface ReviewItem {
  /** The variant last missed. */
  questionId: string;
  intervalDays: number;
  ease: number;
  dueDate: Day;
  reps: number;
}

/** How many items have each `<dueDate> <intervalDays>`, so launch need not read them. */
export type ReviewCalendar = Record<string, number>;

/** A missed problem's history, which outlives its review item. */
export interface Miss {
  missedAt: string;
  /** Null after "I don't know". */
  answer: Answer | null;
  lapses: number;
  reviewed: boolean;
  learnedOn: Day | null;
}

export interface AreaScore {
  areaId: string;
  correct: number;
  total: number;
}

export interface ExamSession {
  id: string;
  formId: string;
  questionIds: string[];
  timeLimitMin: number;
  seed: number;
  startedAt: string;
  /** The most time that has been seen to pass. */
  elapsedMs: number;
  answers: Record<string, { answer: Answer; at: string; day: Day }>;
  flagged: string[];
  state: 'in_progress' | 'submitted';
  areaScores: AreaScore[];
}

export interface AchievementUnlock {
  achievementId: string;
  at: string;
}

export interface Entitlement {
  unlocked: boolean;
  orderId: string | null;
  unlockedAt: string | null;
}

export interface SessionResult {
  questionId: string;
  correct: boolean;
  /** Days until it comes back, or null when its schedule did not change. */
  next: number | 'learned' | null;
}

/** The open lesson or review. It is finished when its queue is empty. */
export interface Session {
  id: string;
  /** Null in a review. */
  lessonId: string | null;
  seed: number;
  queue: string[];
  results: SessionResult[];
  xp: number;
  gems: number;
  streakGained: number;
  achievementIds: string[];
}

export interface SingleRecords {
  profile: Profile | null;
  wallet: Wallet;
  streak: Streak;
  entitlement: Entitlement;
  activeCourse: { courseId: string } | null;
  session: Session | null;
  runningExam: ExamSession | null;
  reviewCalendar: ReviewCalendar;
}

/** Keyed by date, lesson, area, problem, problem, form and achievement. */
export interface TableRecords {
  dayLog: DayLog;
  lessonProgress: LessonProgress;
  areaMastery: AreaMastery;
  reviewItem: ReviewItem;
  miss: Miss;
  examSession: ExamSession;
  achievementUnlock: AchievementUnlock;
}

export type Table<Row> = Record<string, Row>;

export type Records = SingleRecords & {
  [Name in keyof TableRecords]: Table<TableRecords[Name]>;
};

/** Records to replace. Null removes one. */
export type Changes = Partial<SingleRecords> & {
  [Name in keyof TableRecords]?: Table<TableRecords[Name] | null>;
};
