import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import CheckboxMark from '../../../components/ui/CheckboxMark';
import Touchable from '../../../components/ui/Touchable';
import type { CopyableSection } from '../../../domain/copyForward';
import { formatCount } from '../../../domain/plural';
import type { Field } from '../../../domain/template';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props extends CopyableSection {
  isChecked: boolean;
  onToggle: () => void;
}

export default function SectionOption({
  section,
  fields,
  isChecked,
  onToggle,
}: Props): ReactElement {
  const summary = summarizeFields(fields);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${section.title}, ${summary}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{section.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Returns text such as "3 fields, 2 rows". */
function summarizeFields(fields: Field[]): string {
  const rowCount = new Set(fields.flatMap(({ row }) => (row?.tableId ? row.id : []))).size;
  const sketchCount = fields.filter(field => field.type === 'drawing').length;
  const fieldCount = fields.filter(field => !field.row?.tableId).length - sketchCount;
  return [
    fieldCount > 0 && formatCount(fieldCount, 'field'),
    rowCount > 0 && formatCount(rowCount, 'row'),
    sketchCount > 0 && formatCount(sketchCount, 'sketch', 'sketches'),
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
