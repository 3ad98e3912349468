import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useVisibleSelector } from '../../../../components/formPage/KeepMountedView';
import { LAYOUT_SCALE } from '../../../../components/formPage/pageLayout';
import { PageBox } from '../../../../components/formPage/PageMarks';
import PageText from '../../../../components/formPage/PageText';
import { PrefillOverlay } from '../../../../components/formPage/Prefill';
import { StrokeLayer } from '../../../../components/sketch/SketchLayers';
import { getOverflowNote } from '../../../../domain/fields/continuationTables';
import { getUsedRowCount } from '../../../../domain/fields/tableRows';
import type {
  TemplateField,
  TemplateTable,
  WorksheetCode,
  WorksheetTemplate,
} from '../../../../domain/formModel/template';
import type { FieldValues } from '../../../../domain/formModel/worksheet';
import { useAppSelector } from '../../../../redux/hooks';
import { selectDrawing, selectFieldValues } from '../../../../redux/worksheets/selectors';
import ValuesOverlay from './ValuesOverlay';

/** The printed overflow note or, once the last printed row is used, where to add another. */
export function getTableNote(table: TemplateTable, values: FieldValues): string | null {
  return getUsedRowCount(table, values) === table.printedRowCount
    ? 'Add rows in the Field list'
    : getOverflowNote(table, values);
}

interface TableNoteOverlayProps {
  periodId: string;
  templateCode: WorksheetCode;
  table: TemplateTable;
}

function TableNoteOverlay({
  periodId,
  templateCode,
  table,
}: TableNoteOverlayProps): ReactElement | null {
  const note = useVisibleSelector(state =>
    getTableNote(table, selectFieldValues(state, periodId, templateCode)),
  );
  return note ? <PageText text={note} box={table.overflowNote} /> : null;
}

interface SketchOverlayProps {
  periodId: string;
  template: WorksheetTemplate;
  field: TemplateField;
}

function SketchOverlay(props: SketchOverlayProps): ReactElement | null {
  const { periodId, template, field } = props;
  const strokes = useAppSelector(
    state => selectDrawing(state, periodId, template.code, field.id).strokes,
  );
  const { width, height } = useWindowDimensions();
  const areaSize = useMemo(() => ({ width: field.w, height: field.h }), [field]);
  if (strokes.length === 0) {
    return null;
  }

  // Android backs an Svg with a bitmap of its layout size, and an oversized one crashes. The layer
  // therefore stays within the window's size and is scaled up to its box.
  const layerScale = Math.min(LAYOUT_SCALE, width / field.w, height / field.h);
  return (
    <PageBox rect={field} testID="page-sketch" style={styles.area}>
      <View style={{ transform: [{ scale: LAYOUT_SCALE / layerScale }] }}>
        <StrokeLayer
          strokes={strokes}
          areaSize={areaSize}
          width={field.w * layerScale}
          height={field.h * layerScale}
        />
      </View>
    </PageBox>
  );
}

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
      <ValuesOverlay {...worksheetKey} fields={valueFields} />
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

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
});
