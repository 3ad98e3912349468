import type { ReactElement } from 'react';
import PageText from '../../../components/formPage/PageText';
import type { TemplateTable, WorksheetCode } from '../../../domain/template';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import { getTableNote } from './tableNote';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  table: TemplateTable;
}

export default function TableNoteOverlay({
  periodId,
  templateCode,
  table,
}: Props): ReactElement | null {
  const note = useAppSelector(state =>
    getTableNote(table, selectFieldValues(state, periodId, templateCode)),
  );
  return note ? <PageText text={note} box={table.overflowNote} /> : null;
}
