import { useState, type ComponentProps } from 'react';
import { showToast } from '../../../components/ui';
import type { WorksheetTemplate } from '../../../domain/formModel/template';
import {
  copySections,
  getEarlierPeriods,
  getCarriedSections,
  undoCopy,
  type CopyableSection,
} from '../../../domain/records/copyForward';
import type { IncidentData, RecordList } from '../../../domain/records/incidentData';
import { formatCount } from '../../../domain/text/counts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { readCopyableSections } from '../../../redux/copyForward/thunks';
import { useAppStore } from '../../../redux/hooks';
import { saveEdit } from '../../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../../redux/records/selectors';
import { logError } from '../../../services/errorLog';
import type CopyForwardSheet from './CopyForwardSheet';

export interface CopyAction {
  label: string;
  onPress: () => void;
}

interface CopyForward {
  /** Undefined in the first period. */
  copyAction: CopyAction | undefined;
  /** Null while the sheet is closed. */
  copySheetProps: ComponentProps<typeof CopyForwardSheet> | null;
}

/** Names the latest period that has standing information, or else the previous one. */
function getCopyLabel(
  data: IncidentData,
  periodId: string,
  template: WorksheetTemplate,
): string | null {
  const [previousPeriod] = getEarlierPeriods(data, periodId);
  if (!previousPeriod) {
    return null;
  }
  const indexes = getCarriedSections(data, periodId, template).map(section => section.periodIndex);
  return `Copy from OP ${indexes.length > 0 ? Math.max(...indexes) : previousPeriod.index}`;
}

/** The latest copy can be undone for as long as the worksheet stays open. */
export function useCopyForward(periodId: string, template: WorksheetTemplate): CopyForward {
  const { dispatch, getState } = useAppStore();
  // Read once, so that no edit moves or resizes the button.
  const [label] = useState(() =>
    getCopyLabel(selectDataOfPeriod(getState(), periodId)!, periodId, template),
  );
  const [sections, setSections] = useState<CopyableSection[] | null>(null);
  const [latestCopies, setLatestCopies] = useState<RecordList | null>(null);

  async function openSheet(): Promise<void> {
    try {
      setSections(await dispatch(readCopyableSections(periodId, template)));
    } catch (error) {
      logError('readCopyableSections', error);
      showToast('Could not read earlier OPs', 'danger', { label: 'Retry', onPress: openSheet });
    }
  }

  function removeCopies(copies: RecordList): void {
    dispatch(saveEdit(periodId, edit => undoCopy(edit, periodId, copies)));
    setLatestCopies(null);
    setSections(null);
    showToast('Copy undone. Your own changes are kept.');
  }

  // A second call would copy nothing, and leave nothing to undo.
  const { runAction: addCopies } = useAsyncAction((chosenSections: CopyableSection[]) => {
    const copies =
      dispatch(saveEdit(periodId, edit => copySections(edit, periodId, chosenSections))) ?? [];
    setLatestCopies(copies);
    setSections(null);
    showToast(`${formatCount(chosenSections.length, 'section')} copied`, 'success', {
      label: 'Undo',
      onPress: () => removeCopies(copies),
    });
  });

  if (label === null) {
    return { copyAction: undefined, copySheetProps: null };
  }
  return {
    copyAction: { label, onPress: openSheet },
    copySheetProps: sections && {
      title: label,
      sections,
      onCopy: addCopies,
      onUndo: latestCopies ? () => removeCopies(latestCopies) : undefined,
      onClose: () => setSections(null),
    },
  };
}
