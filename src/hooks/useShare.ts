import { APP_VERSION } from '../config/app';
import { t } from '../i18n';
import { useServices } from './useServices';

type Message =
  | 'profile.feedbackText'
  | 'profile.recommendText'
  | 'solution.reportText';

/** Opens the share sheet with a message that carries the versions. */
export function useShare(): (message: Message, questionId?: string) => void {
  const { share, catalogue } = useServices();
  return (message, id) => {
    share(
      t(message, { id, app: APP_VERSION, content: catalogue.version }),
    ).catch(() => {
      // A sheet that fails changes nothing, like one that is dismissed.
    });
  };
}
