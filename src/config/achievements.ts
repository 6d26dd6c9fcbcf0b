import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Goal } from '../rules/achievements';

export const ACHIEVEMENTS = [
  { id: 'first-lesson', icon: 'rocket-launch', measure: 'lessons', target: 1 },
  { id: 'ten-lessons', icon: 'orbit', measure: 'lessons', target: 10 },
  { id: 'fifty-lessons', icon: 'telescope', measure: 'lessons', target: 50 },
  { id: 'perfect-lesson', icon: 'star', measure: 'perfectLessons', target: 1 },
  { id: 'streak-3', icon: 'fire', measure: 'streak', target: 3 },
  { id: 'streak-7', icon: 'calendar-week', measure: 'streak', target: 7 },
  { id: 'streak-30', icon: 'weather-night', measure: 'streak', target: 30 },
  { id: 'xp-1000', icon: 'lightning-bolt', measure: 'xp', target: 1000 },
  { id: 'xp-10000', icon: 'flare', measure: 'xp', target: 10000 },
  { id: 'first-review', icon: 'autorenew', measure: 'reviews', target: 1 },
  { id: 'first-learned', icon: 'brain', measure: 'learned', target: 1 },
  { id: 'first-exam', icon: 'timer-check', measure: 'exams', target: 1 },
] as const satisfies readonly (Goal & { icon: MaterialDesignIconsIconName })[];
