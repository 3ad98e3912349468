import { useEffect, useRef, useState } from 'react';
import type { ExportMonitor, ExportProgress } from '../../export/progress';
import type { ExportThunk } from '../../redux/share/exportThunks';
import { waitForDoubleTapTimeout } from '../ui/doubleTap';
import { useShareExport } from './useShareExport';

export type ExportFactory = (monitor: ExportMonitor) => ExportThunk;

export interface ExportJob {
  /** Absent until the first step starts. */
  progress?: ExportProgress;
  /** Absent at first: Cancel appears under the finger, where a double tap would press it. */
  cancelExport?: () => void;
}

interface ExportControls {
  /** Null while no export runs. */
  job: ExportJob | null;
  startExport: (createExport: ExportFactory) => void;
}

/** Runs one export at a time for a share sheet. Unmounting the sheet cancels it. */
export function useExportJob(onExported: () => void): ExportControls {
  const shareExport = useShareExport();
  const [job, setJob] = useState<ExportJob | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(createExport: ExportFactory): void {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;

    const updateJob = (patch: ExportJob): void => {
      if (!signal.aborted) {
        setJob(currentJob => ({ ...currentJob, ...patch }));
      }
    };
    const endJob = (): void => {
      if (!signal.aborted) {
        controller.abort();
        controllerRef.current = null;
        setJob(null);
      }
    };

    controllerRef.current = controller;
    setJob({});
    waitForDoubleTapTimeout().then(() => updateJob({ cancelExport: endJob }));
    const thunk = createExport({ signal, onProgress: progress => updateJob({ progress }) });
    shareExport(thunk, { signal, onExported }).then(endJob);
  }

  return { job, startExport };
}
