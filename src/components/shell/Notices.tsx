import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors, space } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { damageSeen } from '../../store/statusSlice';
import { retrySave } from '../../store/thunks/save';
import { AppText } from '../common/AppText';
import { Bar } from '../common/Bar';
import { Button } from '../common/Button';

interface NoticesProps {
  children: ReactNode;
}

interface NoticeProps {
  title: string;
  hint: string;
  action: string;
  onPress(): void;
}

function Notice({ title, hint, action, onPress }: NoticeProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Bar>
      <View role="alert" style={styles.words}>
        <AppText variant="label" color={colors.wrong}>
          {title}
        </AppText>
        <AppText variant="caption">{hint}</AppText>
      </View>
      <Button tone="secondary" title={action} onPress={onPress} />
    </Bar>
  );
}

/** Storage faults, in a strip that pushes the app down rather than covering it. */
export function Notices({ children }: NoticesProps): ReactElement {
  const dispatch = useAppDispatch();
  const saveFailed = useAppSelector(state => state.status.saveFailed);
  const count = useAppSelector(state => state.status.damagedRecords);
  const insets = useSafeAreaInsets();
  const shown = saveFailed || count > 0;
  const below = useMemo(
    () => (shown ? { ...insets, top: 0 } : insets),
    [shown, insets],
  );

  return (
    <>
      {shown && (
        <View
          style={[
            styles.strip,
            {
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          {saveFailed && (
            <Notice
              title={t('shell.saveFailed')}
              hint={t('shell.saveFailedHint')}
              action={t('common.retry')}
              onPress={() => dispatch(retrySave())}
            />
          )}
          {count > 0 && (
            <Notice
              title={t('shell.damaged', { count })}
              hint={t('shell.damagedHint')}
              action={t('shell.dismiss')}
              onPress={() => dispatch(damageSeen())}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.wrongWash },
  words: { flex: 1, padding: space.sm },
});
