import { memo, type ReactElement } from 'react';
import { PrefillOverlay } from '../../../components/formPage/Prefill';
import type { WorksheetTemplate } from '../../../domain/template';
import { groupFieldsByRow } from './fieldGroups';
import SketchOverlay from './SketchOverlay';
import TableNoteOverlay from './TableNoteOverlay';
import ValuesOverlay from './ValuesOverlay';

interface Props {
  periodId: string;
  template: WorksheetTemplate;
  page: number;
}

/** Everything that has been entered on one page. Each part subscribes to its own values. */
function CanvasOverlay({ periodId, template, page }: Props): ReactElement {
  const fields = template.fields.filter(field => field.page === page);
  const valueFields = fields.filter(field => field.type !== 'prefill' && field.type !== 'drawing');
  const sketchFields = fields.filter(field => field.type === 'drawing');
  const tables = template.tables.filter(table => table.overflowNote.page === page);
  const worksheetKey = { periodId, templateCode: template.code };

  return (
    <>
      <PrefillOverlay template={template} page={page} periodId={periodId} />
      {Array.from(groupFieldsByRow(valueFields), ([groupId, groupFields]) => (
        <ValuesOverlay key={groupId} {...worksheetKey} fields={groupFields} />
      ))}
      {sketchFields.map(field => (
        <SketchOverlay key={field.id} periodId={periodId} template={template} field={field} />
      ))}
      {tables.map(table => (
        <TableNoteOverlay key={table.id} {...worksheetKey} table={table} />
      ))}
    </>
  );
}

export default memo(CanvasOverlay);
