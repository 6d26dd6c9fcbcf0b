import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Answer } from '../types/answers';
import type { Session } from '../types/records';

export type TabRoutes = {
  Home: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type Routes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Courses: undefined;
  Unlock: { courseId?: string };
  Session: undefined;
  Results: { session: Session };
  Notebook: undefined;
  Solution: { questionId: string; answer: Answer | null; fromExam?: boolean };
  Exams: { courseId: string };
  Exam: undefined;
  Report: { formId: string };
  EditProfile: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
