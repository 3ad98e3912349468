import { useEffect, useState } from 'react';
import { takePendingFile } from '../../components/incidentFile/incomingFiles';
import { useCancelableJob, type ExportJob } from '../../components/share/useShareExport';
import { IncidentFileError, type RejectionReason } from '../../domain/incidentFile/incidentFile';
import type { Answer } from '../../domain/merge/questions';
import type { ExportProgress } from '../../export/progress';
import { useAppStore } from '../../redux/hooks';
import {
  getAnswers,
  importFile,
  openFile,
  planImport,
  type IncidentPlan,
  type OpenedFile,
} from '../../redux/incidentFile/importThunks';
import { logError } from '../../services/errorLog';

/** `storage`: the file is valid, but this device's copy of the incident could not be read. */
export type OpenFailure = RejectionReason | 'storage';

interface OpenedFileState {
  /** Null while it is read, and after a failure. */
  file: OpenedFile | null;
  failure: OpenFailure | null;
  progress: ExportProgress | undefined;
  answerQuestion: (plan: IncidentPlan, questionId: string, answer: Answer) => void;
}

/** Reads the pending file and compares it with this device. Writes nothing. */
export function useOpenedFile(fileId: string): OpenedFileState {
  const store = useAppStore();
  const [file, setFile] = useState<OpenedFile | null>(null);
  const [failure, setFailure] = useState<OpenFailure | null>(null);
  const [progress, setProgress] = useState<ExportProgress>();

  useEffect(() => {
    const incomingFile = takePendingFile(fileId);
    if (!incomingFile) {
      setFailure('unreadable');
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    store
      .dispatch(openFile(incomingFile, { signal, onProgress: setProgress }))
      .then(setFile, error => {
        if (!signal.aborted) {
          logError('openFile', error);
          setFailure(error instanceof IncidentFileError ? error.reason : 'storage');
        }
      });
    return () => controller.abort();
  }, [store, fileId]);

  function answerQuestion(plan: IncidentPlan, questionId: string, answer: Answer): void {
    const answers = { ...getAnswers(plan), [questionId]: answer };
    const answeredPlan = planImport(store.getState(), plan, answers);
    setFile(
      file && { ...file, plans: file.plans.map(item => (item === plan ? answeredPlan : item)) },
    );
  }

  return { file, failure, progress, answerQuestion };
}

interface ImportControls {
  /** Null while no import runs. */
  job: ExportJob | null;
  hasFailed: boolean;
  startImport: (file: OpenedFile) => void;
}

/** Runs one import at a time; unmounting cancels it. */
export function useImport(onImported: (file: OpenedFile) => void): ImportControls {
  const store = useAppStore();
  const [hasFailed, setHasFailed] = useState(false);
  const { job, startJob } = useCancelableJob(
    async (file: OpenedFile, monitor) => {
      await store.dispatch(importFile(file, monitor));
      onImported(file);
    },
    error => {
      logError('importFile', error);
      setHasFailed(true);
    },
  );

  function startImport(file: OpenedFile): void {
    setHasFailed(false);
    startJob(file);
  }

  return { job, hasFailed, startImport };
}
