import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { CoursesScreen } from '../components/courses/CoursesScreen';
import { ExamListScreen } from '../components/exam/ExamListScreen';
import { ExamScreen } from '../components/exam/ExamScreen';
import { ReportScreen } from '../components/exam/ReportScreen';
import { WelcomeScreen } from '../components/onboarding/WelcomeScreen';
import { SessionScreen } from '../components/player/SessionScreen';
import { AboutScreen } from '../components/profile/AboutScreen';
import { EditProfileScreen } from '../components/profile/EditProfileScreen';
import { ResultsScreen } from '../components/results/ResultsScreen';
import { NotebookScreen } from '../components/review/NotebookScreen';
import { SolutionScreen } from '../components/solution/SolutionScreen';
import { UnlockScreen } from '../components/unlock/UnlockScreen';
import { colors } from '../config/theme';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import type { RootState } from '../store/store';
import type { Session } from '../types/records';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.night,
    card: colors.deep,
    border: colors.line,
  },
};

/** A session that was cut short opens again, above Home. */
function resumed(session: Session | null): InitialState | undefined {
  const route = session?.queue.length
    ? { name: 'Session' }
    : { name: 'Results', params: { session } };
  return session ? { routes: [{ name: 'Tabs' }, route] } : undefined;
}

export function Navigator(): ReactElement {
  const { catalogue } = useServices();
  const store = useStore<RootState>();
  const [initialState] = useState(() =>
    resumed(store.getState().records.session),
  );
  const animation = useReducedMotion() ? 'none' : 'default';
  const stage = useAppSelector(({ records }) => {
    if (!records.profile) {
      return 'welcome';
    }
    return catalogue.course(records.activeCourse?.courseId ?? '')
      ? 'study'
      : 'choose';
  });

  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {stage === 'welcome' && (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {stage === 'study' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="Exam" component={ExamScreen} />
            </Stack.Group>
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Notebook" component={NotebookScreen} />
            <Stack.Screen name="Solution" component={SolutionScreen} />
            <Stack.Screen name="Exams" component={ExamListScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
        {stage !== 'welcome' && (
          <Stack.Group navigationKey={stage}>
            <Stack.Screen name="Courses" component={CoursesScreen} />
            <Stack.Screen name="Unlock" component={UnlockScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
