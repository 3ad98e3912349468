import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { FileService } from '../services/deviceServices';
import type { Repository } from '../storage/repository';
import { createTaskQueue, type TaskQueue } from '../storage/taskQueue';
import { createWriteQueue, type Change, type WriteQueue } from '../storage/writeQueue';
import { damageDetected } from './database/slice';
import { selectIncidentWithStatus } from './incidents/selectors';
import { rootReducer, type RootState } from './rootReducer';

/** A batched action changes the state at once. Subscribers are notified within this time. */
export const BATCH_TIMEOUT_MS = 250;

interface StoreDependencies {
  repository: Repository;
  files: FileService;
}

interface ThunkDependencies extends StoreDependencies {
  writeQueue: WriteQueue;
  /** For a thunk that reads an incident, commits a changed copy and then updates the store. */
  runExclusively: TaskQueue;
}

/** Kept out of the Redux state, where each change of it would run every selector on screen. */
type SaveStatusSource = Pick<WriteQueue, 'getSaveStatus' | 'subscribeToSaveStatus'>;

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & SaveStatusSource & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export function createAppStore({ repository, files }: StoreDependencies): AppStore {
  const writeQueue = createWriteQueue(saveChanges);
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { repository, files, writeQueue, runExclusively: createTaskQueue() },
        },
        // These development checks visit every point of every stroke on each dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: BATCH_TIMEOUT_MS } }),
  });

  /** Reads each status now, so that the retry of an old change cannot store an old alert. */
  function saveChanges(changes: Change[]): Promise<void> {
    const incidents = changes.flatMap(
      change => selectIncidentWithStatus(store.getState(), change.incidentId) ?? [],
    );
    return repository.saveRecords(
      changes.flatMap(change => change.records),
      Object.fromEntries(incidents.map(({ id, updatedAt, alerts }) => [id, { updatedAt, alerts }])),
    );
  }

  repository.addDamageListener(() => store.dispatch(damageDetected()));
  const { getSaveStatus, subscribeToSaveStatus } = writeQueue;
  return { ...store, getSaveStatus, subscribeToSaveStatus };
}
