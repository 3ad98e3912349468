import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import CheckboxRow from '../../../components/CheckboxRow';
import { AppText, Button, Sheet } from '../../../components/ui';
import { FIELDS, parseCollection, STROKES } from '../../../domain/records/collections';
import type { CopyableSection } from '../../../domain/records/copyForward';
import { formatCount } from '../../../domain/text/counts';

interface Props {
  title: string;
  sections: CopyableSection[];
  onCopy: (chosenSections: CopyableSection[]) => void;
  /** Undefined when there is no copy to undo. */
  onUndo: (() => void) | undefined;
  onClose: () => void;
}

export default function CopyForwardSheet(props: Props): ReactElement {
  const { title, sections, onCopy, onUndo, onClose } = props;
  const [isSkippedById, setIsSkippedById] = useState<Record<string, boolean>>({});
  const chosenSections = sections.filter(({ section }) => !isSkippedById[section.id]);
  const undoButton = onUndo && (
    <Button variant="secondary" icon="undo" label="Undo last copy" onPress={onUndo} />
  );

  if (sections.length === 0) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <>
            {undoButton}
            <Button label="Done" onPress={onClose} />
          </>
        }
      >
        <AppText color="textSecondary">
          Nothing to copy. Earlier OPs hold no standing information that this worksheet lacks.
        </AppText>
      </Sheet>
    );
  }

  const copyButton = (
    <Button
      label={
        chosenSections.length > 0
          ? `Copy ${formatCount(chosenSections.length, 'section')}`
          : 'Choose a section'
      }
      isDisabled={chosenSections.length === 0}
      onPress={() => onCopy(chosenSections)}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {undoButton}
          {copyButton}
        </>
      }
    >
      <AppText color="textSecondary">
        Choose what still applies. Only empty boxes are filled. Benchmarks, logs and whatever is
        met, closed, lifted or released stay behind.
      </AppText>
      <View>
        {sections.map(copyable => {
          const { id, title: sectionTitle } = copyable.section;
          return (
            <CheckboxRow
              key={id}
              title={sectionTitle}
              subtitle={summarizeSection(copyable)}
              isChecked={!isSkippedById[id]}
              onPress={() => setIsSkippedById(current => ({ ...current, [id]: !current[id] }))}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

/** Returns text such as "3 fields, 2 rows from OP 1". */
function summarizeSection({ records, periodIndex }: CopyableSection): string {
  const names = records.map(record => parseCollection(record.collection).name);
  const fieldCount = names.filter(name => name === FIELDS).length;
  const rowCount = records.filter(record => record.position !== null).length;
  const counts = [
    fieldCount > 0 && formatCount(fieldCount, 'field'),
    rowCount > 0 && formatCount(rowCount, 'row'),
    names.includes(STROKES) && '1 sketch',
  ];
  return `${counts.filter(Boolean).join(', ')} from OP ${periodIndex}`;
}
