import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useShare } from '../../hooks/useShare';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { selectUnlocked } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Deferred } from '../common/Deferred';
import { grouped } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Totals } from '../common/Totals';
import { Touchable } from '../common/Touchable';
import { Achievements } from './Achievements';
import { Avatar } from './Avatar';
import { Settings } from './Settings';
import { Shop } from './Shop';

function Standing(): ReactElement {
  const { xpTotal, gems } = useAppSelector(state => state.records.wallet);
  const longest = useAppSelector(state => state.records.streak.longest);
  return (
    <Totals
      items={[
        {
          label: t('profile.xp'),
          value: grouped(xpTotal),
          color: colors.reward,
        },
        {
          label: t('profile.longest'),
          value: grouped(longest),
          color: colors.flame,
        },
        { label: t('profile.gems'), value: grouped(gems), color: colors.gem },
      ]}
    />
  );
}

export function ProfileScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const share = useShare();
  const profile = useAppSelector(state => state.records.profile);
  const unlocked = useAppSelector(selectUnlocked);
  if (!profile) {
    return null;
  }
  return (
    <Screen inTabs>
      <ScrollView contentContainerStyle={layout.page}>
        <Touchable
          label={t('profile.editNamed', { name: profile.name })}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.identity}
        >
          <Avatar id={profile.avatarId} size={88} />
          <View style={[layout.row, styles.name]}>
            <AppText centered variant="title" style={layout.shrink}>
              {profile.name}
            </AppText>
            <Icon name="pencil" size={18} color={colors.muted} />
          </View>
        </Touchable>
        <Standing />
        <Shop />
        <Deferred>
          <Achievements />
          <Settings />
          <Section title={t('profile.more')}>
            <Row
              icon={unlocked ? 'lock-open-check' : 'lock-open-variant'}
              color={colors.reward}
              title={t('unlock.title')}
              onPress={() => navigation.navigate('Unlock', {})}
            />
            <Row
              icon="share-variant"
              title={t('profile.recommend')}
              onPress={() => share('profile.recommendText')}
            />
            <Row
              icon="message-text"
              title={t('profile.feedback')}
              onPress={() => share('profile.feedbackText')}
            />
            <Row
              icon="information"
              title={t('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </Section>
        </Deferred>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, marginTop: space.md },
  name: { maxWidth: '100%' },
});
