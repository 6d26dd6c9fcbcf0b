import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useLatest } from '../../hooks/useLatest';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { closeSession } from '../../store/thunks/sessions';
import type { Session } from '../../types/records';
import { Header } from '../common/Header';
import { LeaveGuard } from '../common/LeaveGuard';
import { Screen } from '../common/Screen';
import { Waiting } from '../common/Waiting';
import { SessionPlayer } from './SessionPlayer';

interface OpenSessionProps {
  session: Session;
}

function OpenSession({ session }: OpenSessionProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { catalogue } = useServices();
  const [{ lessonId, queue }] = useState(session);
  const unfinished = session.queue.length > 0;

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
      {content.value ? (
        <SessionPlayer session={session} {...content.value} />
      ) : (
        <Waiting on={content} />
      )}
      {unfinished && (
        <LeaveGuard
          title={t(`player.quit${kind}`)}
          hint={t(`player.quit${kind}Hint`)}
          confirm={t(`player.quit${kind}Now`)}
          cancel={t('player.keepGoing')}
          onLeave={() => dispatch(closeSession())}
        />
      )}
    </Screen>
  );
}

/** The open lesson or review. */
export function SessionScreen(): ReactElement | null {
  const session = useLatest(useAppSelector(state => state.records.session));
  return session && <OpenSession key={session.id} session={session} />;
}
