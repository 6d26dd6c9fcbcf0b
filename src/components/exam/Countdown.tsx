import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { remainingMs } from '../../rules/exams';
import { keepExamTime } from '../../store/thunks/exams';
import type { ExamSession } from '../../types/records';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

interface CountdownProps {
  exam: ExamSession;
}

const WARNING_SECONDS = 300;

function clockFace(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = new Date(seconds * 1000).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${rest}` : rest;
}

export function Countdown({ exam }: CountdownProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  const seconds = Math.ceil(remainingMs(exam, now) / 1000);
  const time = clockFace(seconds);
  const short = seconds <= WARNING_SECONDS;

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  useEffect(() => {
    if (seconds === 0) {
      dispatch(keepExamTime());
    }
  }, [dispatch, seconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time })}
      style={[layout.row, layout.fill]}
    >
      <Icon
        name={short ? 'timer-alert-outline' : 'timer-outline'}
        color={short ? colors.wrong : colors.muted}
      />
      <AppText variant="title" color={short ? colors.wrong : colors.text}>
        {time}
      </AppText>
    </View>
  );
}
