import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { DueReport } from '../components/exam/DueReport';
import { HomeScreen } from '../components/home/HomeScreen';
import { ProfileScreen } from '../components/profile/ProfileScreen';
import { ProgressScreen } from '../components/progress/ProgressScreen';
import { colors, fonts } from '../config/theme';
import { useWorld } from '../hooks/useActiveCourse';
import { t } from '../i18n';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />,
  };
}

export function Tabs(): ReactElement {
  const { accent } = useWorld();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <DueReport how="push" />
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: accent,
          tabBarInactiveTintColor: colors.muted,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: BAR_HEIGHT + bottom },
        }}
      >
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          options={tabOptions(t('tabs.Home'), 'orbit')}
        />
        <Tab.Screen
          name="Progress"
          component={ProgressScreen}
          options={tabOptions(t('tabs.Progress'), 'chart-box')}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={tabOptions(t('tabs.Profile'), 'account-circle')}
        />
      </Tab.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.displayMedium,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
  },
});
