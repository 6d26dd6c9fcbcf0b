import { recount } from '../../rules/forecast';
import { areaIdOf, problemIdOf } from '../../rules/ids';
import { withAttempt } from '../../rules/mastery';
import { type Answered, trackAnswer } from '../../rules/misses';
import type {
  Attempt,
  Changes,
  ReviewItem,
  SessionResult,
} from '../../types/records';
import type { Entries } from '../storage/format';
import type { Thunk } from '../store';
import { newId, save } from './save';

type Tables = Required<Pick<Changes, 'areaMastery' | 'reviewItem' | 'miss'>>;

/** Records answers to different problems, all from one session or exam. */
export const recordAttempts =
  (sittingId: string, answers: Answered[]): Thunk<SessionResult[]> =>
  (dispatch, getState, { catalogue, writer, random }) => {
    const { records } = getState();
    const changes: Tables = { areaMastery: {}, reviewItem: {}, miss: {} };
    const attempts: Entries = {};

    const results = answers.map((given): SessionResult => {
      const { questionId, correct, at, context } = given;
      const attempt: Attempt = {
        id: newId(random),
        questionId,
        correct,
        at,
        context,
      };
      attempts[`${sittingId}:${questionId}`] = JSON.stringify(attempt);

      const areaId = areaIdOf(questionId);
      const mastery =
        changes.areaMastery[areaId] ?? records.areaMastery[areaId];
      changes.areaMastery[areaId] = withAttempt(mastery, areaId, correct);

      const id = problemIdOf(questionId);
      const tracked = trackAnswer(
        {
          item: records.reviewItem[id] ?? null,
          miss: records.miss[id] ?? null,
        },
        given,
      );
      if (!tracked) {
        return { questionId, correct, next: null };
      }
      changes.reviewItem[id] = tracked.item;
      changes.miss[id] = tracked.miss;
      return {
        questionId,
        correct,
        next: tracked.item?.intervalDays ?? 'learned',
      };
    });

    writer.stage({}, attempts);
    const counted = (table: Tables['reviewItem']): ReviewItem[] =>
      Object.keys(changes.reviewItem)
        .flatMap(id => table[id] ?? [])
        .filter(item => catalogue.has(item.questionId));
    const reviewCalendar = recount(
      records.reviewCalendar,
      counted(records.reviewItem),
      counted(changes.reviewItem),
    );
    dispatch(save({ ...changes, reviewCalendar }));
    return results;
  };
