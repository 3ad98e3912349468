import { memo, type ComponentType, type ReactElement } from 'react';
import PrefillOverlay from '../../../components/formPage/PrefillOverlay';
import type { FieldType, WorksheetTemplate } from '../../../domain/template';
import CheckboxOverlay from './CheckboxOverlay';
import type { FieldOverlayProps } from './fieldOverlayProps';
import SketchOverlay from './SketchOverlay';
import TableNoteOverlay from './TableNoteOverlay';
import TextOverlay from './TextOverlay';

const FIELD_OVERLAYS: Partial<Record<FieldType, ComponentType<FieldOverlayProps>>> = {
  text: TextOverlay,
  multiline: TextOverlay,
  checkbox: CheckboxOverlay,
  drawing: SketchOverlay,
};

interface Props {
  periodId: string;
  template: WorksheetTemplate;
  page: number;
}

/** Everything that has been entered on one page. */
function CanvasOverlay({ periodId, template, page }: Props): ReactElement {
  return (
    <>
      <PrefillOverlay template={template} page={page} periodId={periodId} />
      {template.fields
        .filter(field => field.page === page)
        .map(field => {
          const Overlay = FIELD_OVERLAYS[field.type];
          return (
            Overlay && (
              <Overlay key={field.id} periodId={periodId} template={template} field={field} />
            )
          );
        })}
      {template.tables
        .filter(table => table.overflowNote.page === page)
        .map(table => (
          <TableNoteOverlay
            key={table.id}
            periodId={periodId}
            templateCode={template.code}
            table={table}
          />
        ))}
    </>
  );
}

export default memo(CanvasOverlay);
