import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useMemo, useState } from 'react';
import { Platform, Switch } from 'react-native';
import { colors } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { nextReminder } from '../../rules/profile';
import { setReminder } from '../../store/thunks/reminder';
import { Remark } from '../common/Remark';
import { Row } from '../common/Row';

const FIRST_TIME = '19:00';

export function ReminderSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { accent } = useWorld();
  const { clock } = useServices();
  const fault = useAppSelector(state => state.status.reminderFault);
  const time = useAppSelector(state => state.records.profile?.reminderTime);
  const [picking, setPicking] = useState(false);
  const next = useMemo(
    () => (time && !fault ? nextReminder(time, clock.now()) : null),
    [clock, fault, time],
  );

  return (
    <>
      <Row
        icon="bell"
        title={t('reminder.title')}
        trailing={
          <Switch
            aria-label={t('reminder.title')}
            value={next !== null}
            trackColor={{ true: accent, false: colors.faint }}
            thumbColor={colors.text}
            onValueChange={on =>
              dispatch(setReminder(on ? time ?? FIRST_TIME : null))
            }
          />
        }
      />
      {fault && <Remark tone="notice" text={t(`reminder.${fault}`)} />}
      {next && (
        <Row
          icon="clock-outline"
          title={t('reminder.time')}
          detail={lightFormat(next, 'h:mm a')}
          onPress={() => setPicking(!picking)}
        />
      )}
      {next && picking && (
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant="dark"
          value={next}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, picked) => {
            // Android's picker is a dialog that has now closed; iOS's wheel stays.
            setPicking(Platform.OS !== 'android');
            dispatch(setReminder(lightFormat(picked, 'HH:mm')));
          }}
        />
      )}
    </>
  );
}
