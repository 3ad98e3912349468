import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import { getFieldName } from '../../../domain/fields/fieldName';
import type { Field, WorksheetTemplate } from '../../../domain/template';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

interface Props {
  template: WorksheetTemplate;
  field: Field;
  fieldNumber: number;
  fieldCount: number;
}

export default function DockCaption({
  template,
  field,
  fieldNumber,
  fieldCount,
}: Props): ReactElement {
  // A table row's name, such as "Assignment 3", already tells which section it is in.
  const section = field.row?.tableId
    ? undefined
    : template.sections.find(({ id }) => id === field.section);
  const fieldName = getFieldName(field);
  const textProps = { color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <View style={styles.caption}>
      <AppText {...textProps} variant="label" aria-live="polite" style={commonStyles.fill}>
        {section && section.title !== fieldName && `${section.title} · `}
        {fieldName}
      </AppText>
      <AppText {...textProps} variant="caption">
        {fieldNumber} of {fieldCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
});
