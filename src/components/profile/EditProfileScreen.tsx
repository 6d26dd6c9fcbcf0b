import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AVATARS } from '../../config/avatars';
import { colors } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { LONGEST_NAME, nameFault } from '../../rules/profile';
import { saveIdentity } from '../../store/thunks/profile';
import { Button } from '../common/Button';
import { Dock } from '../common/Dock';
import { Field } from '../common/Field';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { LeaveGuard } from '../common/LeaveGuard';
import { Remark } from '../common/Remark';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(state => state.records.profile);
  const [name, setName] = useState(profile?.name ?? '');
  const [avatarId, setAvatarId] = useState(profile?.avatarId ?? AVATARS[0].id);
  const [saved, setSaved] = useState(false);
  const changed =
    name.trim() !== profile?.name || avatarId !== profile.avatarId;
  const fault = nameFault(name);

  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [navigation, saved]);

  function save(): void {
    dispatch(saveIdentity(name, avatarId));
    setSaved(true);
  }

  return (
    <Screen>
      <Header title={t('profile.edit')} />
      <Dock
        controls={
          <Button
            title={t('profile.save')}
            disabled={fault !== null}
            onPress={save}
          />
        }
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.page}
        >
          <Section title={t('profile.name')}>
            <Field
              label={t('profile.name')}
              value={name}
              onChangeText={setName}
              autoCapitalize="words"
              enterKeyHint="done"
            />
            {fault && (
              <Remark
                text={t(`profile.nameFault.${fault}`, { most: LONGEST_NAME })}
              />
            )}
          </Section>
          <Section title={t('profile.avatar')}>
            <View
              role="radiogroup"
              aria-label={t('profile.avatar')}
              style={[layout.wrap, layout.center]}
            >
              {AVATARS.map(({ id, name: creature }) => (
                <Touchable
                  key={id}
                  role="radio"
                  aria-checked={id === avatarId}
                  label={t('profile.avatarNamed', { id, name: creature })}
                  onPress={() => setAvatarId(id)}
                  style={[styles.ring, id === avatarId && styles.chosen]}
                >
                  <Avatar id={id} size={54} />
                </Touchable>
              ))}
            </View>
          </Section>
        </ScrollView>
      </Dock>
      {changed && (
        <LeaveGuard
          title={t('profile.discardTitle')}
          hint={t('profile.discardHint')}
          confirm={t('profile.discard')}
          cancel={t('profile.keepEditing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 3,
    borderRadius: 36,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.reward },
});
