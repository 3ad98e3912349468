import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { FileService } from '../services/deviceServices';
import type { Repository } from '../storage/repository';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';
import { damageDetected } from './database/slice';
import { recordLastEdits } from './incidents/recordLastEdits';
import { rootReducer } from './rootReducer';

interface StoreDependencies {
  repository: Repository;
  files: FileService;
}

interface ThunkDependencies extends StoreDependencies {
  writeQueue: WriteQueue;
}

/** Kept out of the Redux state, where each change of it would run every selector on screen. */
type SaveStatusSource = Pick<WriteQueue, 'getSaveStatus' | 'subscribeToSaveStatus'>;

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & SaveStatusSource & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export function createAppStore({ repository, files }: StoreDependencies): AppStore {
  const writeQueue: WriteQueue = createWriteQueue(repository, changes =>
    store.dispatch(recordLastEdits(changes)),
  );
  const { getSaveStatus, subscribeToSaveStatus } = writeQueue;
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { repository, files, writeQueue } },
        // These development checks visit every point of every stroke on each dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  repository.addDamageListener(() => store.dispatch(damageDetected()));
  return { ...store, getSaveStatus, subscribeToSaveStatus };
}
