import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldMessage } from '../../../../components/ui';
import type { Field, WorksheetTemplate } from '../../../../domain/formModel/template';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../theme/metrics';
import { getInputControl, getTotalWidth, type ControlWidth } from '../controls';
import { useFieldListContext, useFieldSelector } from '../FieldListContext';
import { createFieldItems, type FieldItem } from '../sections';
import type { Cursor } from '../useListState';
import Choices from './Choices';
import InputField from './InputField';
import { CursorMarker } from './SectionScrollView';
import SketchField from './SketchField';
import { TotalField } from './Totals';

/** In dp at the default text size. Controls wrap below this width and grow to fill their line. */
const MIN_CONTROL_WIDTHS = { short: 140, regular: 360 };

/** Returns null for a cursor outside `fields`, so that a memoized component does not re-render. */
export function findCursorIn(fields: Field[], cursor: Cursor | null): Cursor | null {
  return fields.some(({ id }) => id === cursor?.field.id) ? cursor : null;
}

interface Props {
  fields: Field[];
  cursor: Cursor | null;
}

/** The controls of one block or table row. */
export default function FieldGroup({ fields, cursor }: Props): ReactElement {
  const { template } = useFieldListContext();
  const { fontScale } = useLayout();
  const items = useMemo(() => createFieldItems(template, fields), [template, fields]);

  function findHeading({ field }: FieldItem, index: number): string | undefined {
    return field.printedSection === items[index - 1]?.field.printedSection
      ? undefined
      : template.sections.find(({ id }) => id === field.printedSection)?.title;
  }

  return (
    <>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <GroupItem
            key={item.id}
            item={item}
            heading={findHeading(item, index)}
            fontScale={fontScale}
            cursor={findCursorIn(item.fields, cursor)}
          />
        ))}
      </View>
      <FieldWarnings fields={fields} />
    </>
  );
}

/** Render it below the controls, so that a new warning does not move them. */
export function FieldWarnings({ fields }: Pick<Props, 'fields'>): ReactElement {
  const messages = useFieldSelector(({ getWarning }) =>
    fields.flatMap(field => {
      const warning = getWarning(field);
      return warning ? [`${field.label}: ${warning}`] : [];
    }),
  );
  return (
    <>
      {messages.map(message => (
        <FieldMessage key={message} message={message} />
      ))}
    </>
  );
}

function getItemWidth(template: WorksheetTemplate, { kind, field }: FieldItem): ControlWidth {
  switch (kind) {
    case 'input':
      return getInputControl(template, field).width;
    case 'total':
      return getTotalWidth(template, field);
    case 'choices':
      return field.row?.tableId && !field.choiceGroup ? 'short' : 'full';
    case 'sketch':
      return 'full';
  }
}

interface ItemProps {
  item: FieldItem;
  heading: string | undefined;
  fontScale: number;
  cursor: Cursor | null;
}

const GroupItem = memo(function Item(props: ItemProps): ReactElement {
  const { item, heading, fontScale, cursor } = props;
  const width = getItemWidth(useFieldListContext().template, item);
  const flexBasis = width === 'full' ? '100%' : MIN_CONTROL_WIDTHS[width] * Math.max(fontScale, 1);
  return (
    <>
      {heading !== undefined && (
        <AppText role="heading" variant="subheading" color="accent" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View testID="field-list-item" style={[styles.item, { flexBasis }]}>
        {cursor && item.kind !== 'choices' && <CursorMarker cursor={cursor} />}
        {item.kind === 'choices' && <Choices fields={item.fields} cursor={cursor} />}
        {item.kind === 'input' && (
          <InputField field={item.field} fontScale={fontScale} cursor={cursor} />
        )}
        {item.kind === 'total' && <TotalField field={item.field} />}
        {item.kind === 'sketch' && (
          <SketchField field={item.field} isActive={cursor?.isEditing === true} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.md,
  },
  item: { flexGrow: 1, flexShrink: 1 },
  heading: { width: '100%', marginTop: spacing.sm },
});
