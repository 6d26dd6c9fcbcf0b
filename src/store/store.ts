import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { recordsReducer } from './recordsSlice';
import { statusReducer, writeEnded } from './statusSlice';
import { Writer } from './storage/writer';

const reducer = combineReducers({
  records: recordsReducer,
  status: statusReducer,
});

interface Context extends Services {
  writer: Writer;
  /** The load of the learner's history, once it has begun. */
  history?: Promise<boolean>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Context,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  const extraArgument: Context = {
    ...services,
    writer: new Writer(services.openStorage, saved => {
      store.dispatch(writeEnded(saved));
    }),
  };
  const store = configureStore({
    reducer,
    // The development checks visit every record on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
