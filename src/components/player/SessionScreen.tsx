import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatest } from '../../hooks/useLatest';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { closeSession } from '../../store/thunks/sessions';
import { Confirm } from '../common/Confirm';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { SessionPlayer } from './SessionPlayer';

/** The open lesson or review. */
export function SessionScreen({
  navigation,
}: ScreenProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { catalogue } = useServices();
  const session = useLatest(useAppSelector(state => state.records.session));
  const [{ lessonId, queue }] = useState(
    session ?? { lessonId: null, queue: [] },
  );
  const unfinished = session !== null && session.queue.length > 0;
  const guard = useLeaveGuard(unfinished);

  const content = useLoaded(
    useCallback(async () => {
      const lessons = lessonId
        ? (await catalogue.content(lessonId)).lessons
        : [];
      return {
        cards: lessons.find(it => it.id === lessonId)?.teachingCards ?? [],
        questions: await catalogue.questions(queue),
      };
    }, [catalogue, lessonId, queue]),
  );

  useEffect(
    () =>
      unfinished
        ? undefined
        : navigation.addListener('beforeRemove', () =>
            dispatch(closeSession()),
          ),
    [dispatch, navigation, unfinished],
  );

  const kind = lessonId ? 'Lesson' : 'Review';
  return (
    <Screen>
      {content.failed && <Header title={t('app.name')} />}
      {session && content.value ? (
        <SessionPlayer session={session} {...content.value} />
      ) : (
        <Waiting on={content} />
      )}
      {guard.asking && (
        <Confirm
          title={t(`player.quit${kind}`)}
          hint={t(`player.quit${kind}Hint`)}
          confirm={t(`player.quit${kind}Now`)}
          cancel={t('player.keepGoing')}
          onCancel={guard.stay}
          onConfirm={() => {
            dispatch(closeSession());
            guard.leave();
          }}
        />
      )}
    </Screen>
  );
}
