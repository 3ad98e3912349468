import type { ReactElement } from 'react';
import type { ListItem, ListItemOf } from '../model/listItem';
import type { ActiveField } from '../useActiveField';
import Choices from './Choices';
import InputField from './InputField';
import HeaderItem from './HeaderItem';
import RowTitle from './RowTitle';
import SectionTitle from './SectionTitle';
import SketchField from './SketchField';
import TableRowTitle from './TableRowTitle';
import Total from './Total';

interface Props {
  item: Exclude<ListItem, ListItemOf<'addRow'>>;
  activeField: ActiveField | null;
  highlightedId: string | undefined;
}

/** Each component must fit the height that `getItemHeight` computes for its kind. */
export default function ItemContent({ item, activeField, highlightedId }: Props): ReactElement {
  switch (item.kind) {
    case 'header':
      return <HeaderItem title={item.title} prompt={item.prompt} />;
    case 'sectionTitle':
      return <SectionTitle title={item.title} prompt={item.prompt} />;
    case 'matrixRowTitle':
      return <RowTitle title={item.title} />;
    case 'tableRowTitle':
      return <TableRowTitle item={item} />;
    case 'choices':
      return (
        <Choices
          label={item.label}
          fields={item.fields}
          activeId={activeField?.field.id}
          highlightedId={highlightedId}
        />
      );
    case 'input':
      return <InputField field={item.field} inputKind={item.inputKind} activeField={activeField} />;
    case 'total':
      return <Total field={item.field} />;
    case 'sketch':
      return <SketchField field={item.field} isActive={activeField !== null} />;
  }
}
