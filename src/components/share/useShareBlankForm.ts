import { useCallback, useRef } from 'react';
import type { FormCode } from '../../domain/template';
import { exportBlankForm } from '../../redux/share/exportThunks';
import { waitForDoubleTapTimeout } from '../ui/doubleTap';
import { useShareExport } from './useShareExport';

/** Returns a function that shares a form's empty PDF and shows any failure. */
export function useShareBlankForm(): (formCode: FormCode) => void {
  const shareExport = useShareExport();
  const isBusyRef = useRef(false);

  return useCallback(
    async formCode => {
      if (isBusyRef.current) {
        return;
      }
      isBusyRef.current = true;
      await Promise.all([shareExport(exportBlankForm(formCode)), waitForDoubleTapTimeout()]);
      isBusyRef.current = false;
    },
    [shareExport],
  );
}
