import { rightAnswer } from '../../src/components/solution/answerLines';
import { createStore } from '../../src/store/store';
import { launch } from '../../src/store/thunks/launch';
import { loadHistory } from '../../src/store/thunks/load';
import { retrySave } from '../../src/store/thunks/save';
import { answerQuestion } from '../../src/store/thunks/sessions';

/** Launches the real store on a phone, without the screens. */
export async function launchStore(phone) {
  const store = createStore(phone.services);
  const app = {
    store,
    records: () => store.getState().records,
    status: () => store.getState().status,
    /** Dispatches, then waits for the writes to end. */
    async run(thunk) {
      const result = await store.dispatch(thunk);
      await new Promise(resolve => setImmediate(resolve));
      return result;
    },
    retry: () => app.run(retrySave()),
    async answer(...results) {
      for (const right of results) {
        const [question] = await phone.services.catalogue.questions(
          app.records().session.queue.slice(0, 1),
        );
        await app.run(
          answerQuestion(question, right ? rightAnswer(question) : null),
        );
      }
    },
  };
  await app.run(launch());
  await app.run(loadHistory());
  return app;
}
