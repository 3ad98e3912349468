import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field } from '../../../../domain/template';
import { useFieldListContext } from '../FieldListContext';
import { getChoicesLayout } from '../model/controlLayout';
import Choice from './Choice';
import StackedLabel from './StackedLabel';

interface Props {
  label: string;
  fields: Field[];
  activeId: string | undefined;
  highlightedId: string | undefined;
}

export default function Choices({ label, fields, activeId, highlightedId }: Props): ReactElement {
  const { frame } = useFieldListContext();
  const { columnCount, choiceHeight } = getChoicesLayout(label, fields, frame);
  // At exactly 100%, rounding can push the last column onto the next line.
  const choiceWidth = `${99.9 / columnCount}%` as const;
  return (
    <>
      {label !== '' && <StackedLabel label={label} />}
      <View style={styles.grid}>
        {fields.map(field => (
          <Choice
            key={field.id}
            field={field}
            width={choiceWidth}
            height={choiceHeight}
            isActive={field.id === activeId}
            isHighlighted={field.id === highlightedId}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
