import type { Field } from '../types/content';

export const colors = {
  night: '#1E1B4B',
  deep: '#15133A',
  sheet: '#1E1E2E',
  card: '#1E1E2E',
  raised: '#2B2B42',
  line: '#45456A',
  glass: 'rgba(255,255,255,0.09)',
  glassLine: 'rgba(255,255,255,0.18)',
  shade: 'rgba(12,10,35,0.45)',
  scrim: 'rgba(6,5,20,0.78)',
  text: '#F5F5FF',
  muted: '#C3C5E0',
  faint: '#9092B4',
  ink: '#1E1B4B',
  accent: '#C4B5FD',
  reward: '#FBBF24',
  flame: '#FB923C',
  gem: '#67E8F9',
  right: '#4ADE80',
  rightWash: '#17352B',
  wrong: '#FCA5A5',
  wrongWash: '#41212E',
} as const;

export const fonts = {
  display: 'Fredoka-SemiBold',
  displayMedium: 'Fredoka-Medium',
  body: 'SourceSans3-Regular',
  bodyBold: 'SourceSans3-SemiBold',
  code: 'SourceCodePro-Regular',
} as const;

/** The size of study text, in native views and in the typeset page alike. */
export const STUDY_TEXT_SIZE = 17;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, md: 16, lg: 18, sheet: 28 } as const;

export const MIN_TARGET = 44;

/** The widest that a column of content grows on a tablet. */
export const COLUMN_WIDTH = 640;

/** Bars that cannot scroll stop growing here, to leave room for the page. */
export const PINNED_TEXT_SCALE = 1.3;

export interface World {
  gradient: [string, string, string];
  accent: string;
}

export const worlds: Record<Field, World> = {
  maths: { gradient: ['#312E81', '#4C1D95', colors.night], accent: '#C4B5FD' },
  science: {
    gradient: ['#0B4A55', '#12395F', colors.night],
    accent: '#5EEAD4',
  },
  engineering: {
    gradient: ['#66280F', '#4A1D3F', colors.night],
    accent: '#FDBA74',
  },
  computing: {
    gradient: ['#173A85', '#14295E', colors.night],
    accent: '#93C5FD',
  },
  other: { gradient: ['#6B1647', '#46195F', colors.night], accent: '#F9A8D4' },
};
