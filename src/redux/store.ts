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
import { recordLastEdits } from './incidents/recordLastEdits';
import { rootReducer } from './rootReducer';
import { damageDetected, saveStatusChanged } from './saveStatus/slice';

interface StoreDependencies {
  repository: Repository;
  files: FileService;
}

interface ThunkDependencies extends StoreDependencies {
  writeQueue: WriteQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export function createAppStore({ repository, files }: StoreDependencies): AppStore {
  const writeQueue = createWriteQueue(repository, {
    onStatusChange: status => store.dispatch(saveStatusChanged(status)),
    onCommit: changes => store.dispatch(recordLastEdits(changes)),
  });
  const store: AppStore = configureStore({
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
  return store;
}
