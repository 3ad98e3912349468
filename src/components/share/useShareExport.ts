import { useCallback } from 'react';
import { toPrintableText } from '../../domain/text/printableText';
import { ExportError, runStage, type ExportStage } from '../../export/exportError';
import { useAppDispatch } from '../../redux/hooks';
import type { ExportThunk } from '../../redux/share/exportThunks';
import { selectIsCharacterReported } from '../../redux/share/selectors';
import { missingCharacterReported } from '../../redux/share/slice';
import type { AppThunk } from '../../redux/store';
import { useServices } from '../../services/ServicesContext';
import { FONT_METRICS } from '../../templates/fontMetrics';
import { showToast } from '../ui/toast';

const BUILD_FAILURE_MESSAGE = 'Could not build the PDF — your entries are safe, try again';

const STAGE_FAILURE_MESSAGES: Record<ExportStage, string> = {
  read: 'Could not read the saved entries — try again',
  writePdf: 'Could not create PDF — free up space and retry',
  writeText: 'Could not create the log file — free up space and retry',
  share: 'Could not open the share sheet — try again',
};

interface ShareOptions {
  /** Once it is aborted, nothing is shared and no failure is shown. */
  signal?: AbortSignal;
  /** Called just before the system share sheet opens. */
  onExported?: () => void;
}

function showFailure(error: unknown): void {
  const message =
    error instanceof ExportError ? STAGE_FAILURE_MESSAGES[error.stage] : BUILD_FAILURE_MESSAGE;
  showToast(message, 'danger');
}

function reportMissingCharacter(character: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsCharacterReported(getState(), character)) {
      const code = toPrintableText(character, FONT_METRICS);
      showToast(
        `Characters that the PDF font lacks print as codes: ${character} is ${code}`,
        'warning',
      );
      dispatch(missingCharacterReported(character));
    }
  };
}

/**
 * Returns a function that runs an export, opens the system share sheet and shows any failure. It
 * resolves without waiting for the share sheet, which may never report back on iOS.
 */
export function useShareExport(): (thunk: ExportThunk, options?: ShareOptions) => Promise<void> {
  const dispatch = useAppDispatch();
  const services = useServices();

  return useCallback(
    async (thunk, { signal, onExported } = {}) => {
      try {
        const { file, missingCharacter } = await dispatch(thunk);
        if (signal?.aborted) {
          return;
        }
        onExported?.();
        if (missingCharacter) {
          dispatch(reportMissingCharacter(missingCharacter));
        }
        runStage('share', () => services.shareFile(file)).catch(showFailure);
      } catch (error) {
        if (!signal?.aborted) {
          showFailure(error);
        }
      }
    },
    [dispatch, services],
  );
}
