import { type ReactElement, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import mark from '../../../assets/brand/mark.png';
import { colors, space } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { DAILY_GOALS } from '../../rules/rewards';
import { createProfile } from '../../store/thunks/profile';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dock } from '../common/Dock';
import { Entrance } from '../common/Entrance';
import { layout } from '../common/layout';
import { Point } from '../common/Point';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { GoalPicker } from './GoalPicker';

const PROMISES = [
  ['solutions', 'format-list-numbered'],
  ['review', 'autorenew'],
  ['offline', 'shield-check'],
] as const;

export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [goal, setGoal] = useState<number>(DAILY_GOALS[1]);
  return (
    <Screen>
      <Dock
        controls={
          <Button
            title={t('common.continue')}
            onPress={() => dispatch(createProfile(goal))}
          />
        }
      >
        <ScrollView contentContainerStyle={[layout.page, styles.page]}>
          <Entrance>
            <View style={styles.brand}>
              <Image aria-hidden source={mark} style={styles.mark} />
              <AppText role="heading" variant="hero">
                {t('app.name')}
              </AppText>
              <AppText centered variant="strong" color={colors.accent}>
                {t('app.tagline')}
              </AppText>
            </View>
          </Entrance>
          {PROMISES.map(([promise, icon], at) => (
            <Entrance key={promise} turn={at + 1}>
              <Point icon={icon} text={t(`welcome.${promise}`)} />
            </Entrance>
          ))}
          <Section title={t('welcome.goal')} hint={t('welcome.goalHint')}>
            <GoalPicker goal={goal} onPick={setGoal} />
          </Section>
        </ScrollView>
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', marginBottom: space.md },
  mark: { width: 148, height: 148 },
});
