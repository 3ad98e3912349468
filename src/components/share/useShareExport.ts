import { useEffect, useRef, useState } from 'react';
import { IncidentFileError, MAX_FILE_MEGABYTES } from '../../domain/incidentFile/incidentFile';
import { formatCodePoint } from '../../domain/text/printableText';
import { ExportError, runStage, writeExportFile, type ExportStage } from '../../export/exportFile';
import {
  waitForPendingEvents,
  type ExportMonitor,
  type ExportProgress,
} from '../../export/progress';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppStore } from '../../redux/hooks';
import { missingCharacterReported } from '../../redux/share/slice';
import type { ExportThunk } from '../../redux/share/thunks';
import type { AppStore } from '../../redux/store';
import { logError } from '../../services/errorLog';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';

const BUILD_FAILURE_MESSAGE = 'Could not build the PDF — your entries are safe, try again';

const SIZE_FAILURE_MESSAGE = `A file holds at most ${MAX_FILE_MEGABYTES} MB — send incidents one by one`;

const STAGE_FAILURE_MESSAGES: Record<ExportStage, string> = {
  read: 'Could not read the saved entries — try again',
  writePdf: 'Could not create PDF — free up space and retry',
  writeText: 'Could not create the file — free up space and retry',
  share: 'Could not open the share sheet — try again',
};

export interface ExportJob {
  /** Absent until the first step starts. */
  progress?: ExportProgress;
  cancelExport: () => void;
}

interface JobControls<Input> {
  /** Null while no job runs. */
  job: ExportJob | null;
  startJob: (input: Input) => void;
}

/** Runs one job at a time; unmounting cancels it. `onError` is not called after a cancellation. */
export function useCancelableJob<Input>(
  runJob: (input: Input, monitor: ExportMonitor) => Promise<void>,
  onError: (error: unknown) => void,
): JobControls<Input> {
  const [progress, setProgress] = useState<ExportProgress>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { runAction, isRunning } = useAsyncAction(async (input: Input) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(undefined);
    try {
      await waitForPendingEvents(signal);
      await runJob(input, { signal, onProgress: setProgress });
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
      }
    }
  });

  const cancelExport = (): void => controllerRef.current?.abort();
  return { job: isRunning ? { progress, cancelExport } : null, startJob: runAction };
}

type ThunkCreator = (monitor: ExportMonitor) => ExportThunk;

interface ShareControls {
  /** Null while no export runs. */
  job: ExportJob | null;
  /** Writes the thunk's file, opens the system share sheet, and shows any failure. */
  shareExport: (thunk: ExportThunk) => void;
  /** For a thunk that reads long enough to report its own progress. */
  shareMonitoredExport: (createThunk: ThunkCreator) => void;
}

/**
 * Runs one export at a time; unmounting cancels it. `onExported` is called just before the system
 * share sheet opens, and `onShared` after it closes, unless the user canceled it.
 */
export function useShareExport(onExported?: () => void, onShared?: () => void): ShareControls {
  const store = useAppStore();
  const services = useServices();
  const { job, startJob } = useCancelableJob(async (createThunk: ThunkCreator, monitor) => {
    const file = await store.dispatch(createThunk(monitor));
    const { sharedFile, missingCharacter } = await writeExportFile(file, services.files, monitor);
    if (!monitor.signal.aborted) {
      onExported?.();
      reportMissingCharacter(store, missingCharacter);
      // Not awaited, because the iOS share sheet may never settle the promise.
      runStage('share', () => services.shareFile(sharedFile))
        .then(isShared => isShared && onShared?.())
        .catch(showFailure);
    }
  }, showFailure);

  return { job, shareExport: thunk => startJob(() => thunk), shareMonitoredExport: startJob };
}

function getFailureMessage(error: unknown): string {
  if (error instanceof IncidentFileError) {
    return SIZE_FAILURE_MESSAGE;
  }
  return error instanceof ExportError ? STAGE_FAILURE_MESSAGES[error.stage] : BUILD_FAILURE_MESSAGE;
}

function showFailure(error: unknown): void {
  logError('shareExport', error);
  showToast(getFailureMessage(error), 'danger');
}

function reportMissingCharacter(store: AppStore, character: string | undefined): void {
  if (character && !store.getState().share.reportedCharacters.includes(character)) {
    showToast(
      `Characters that the PDF fonts lack print as codes: ${character} is ${formatCodePoint(character)}`,
      'warning',
    );
    store.dispatch(missingCharacterReported(character));
  }
}
