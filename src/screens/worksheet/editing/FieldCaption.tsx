import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import { getFieldName } from '../../../domain/fields/fieldName';
import type { Field, WorksheetTemplate } from '../../../domain/template';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

const MAX_SHORT_NAME_LENGTH = 24;

interface Props {
  template: WorksheetTemplate;
  field: Field;
  fieldNumber: number;
  fieldCount: number;
}

/** Adds the section's title to a name that is too short to tell where the field is. */
function getCaption(template: WorksheetTemplate, field: Field): string {
  const name = getFieldName(field);
  const title = template.sections.find(({ id }) => id === field.section)?.title;
  const needsTitle = !field.row?.tableId && name.length <= MAX_SHORT_NAME_LENGTH && name !== title;
  return needsTitle ? `${title} · ${name}` : name;
}

export default function FieldCaption({
  template,
  field,
  fieldNumber,
  fieldCount,
}: Props): ReactElement {
  const caption = getCaption(template, field);
  useAnnouncement(caption);
  const textProps = { color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <View style={styles.caption}>
      <AppText {...textProps} variant="label" numberOfLines={2} style={commonStyles.fill}>
        {caption}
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
