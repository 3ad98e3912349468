import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge } from '../../../../components/ui';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field, WorksheetTemplate } from '../../../../domain/formModel/template';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppSelector } from '../../../../redux/hooks';
import { selectPeriod } from '../../../../redux/incidents/selectors';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';

const MAX_SHORT_NAME_LENGTH = 24;

interface Props {
  periodId: string;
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

export default function FieldCaption(props: Props): ReactElement {
  const { periodId, template, field, fieldNumber, fieldCount } = props;
  const { isLandscape } = useLayout();
  const periodIndex = useAppSelector(state => selectPeriod(state, periodId)?.index);
  const caption = getCaption(template, field);
  useAnnouncement(caption);
  const textProps = { color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <View style={styles.caption}>
      {/* In landscape the top bar, which names the period, can be hidden. */}
      {isLandscape && <Badge label={`OP ${periodIndex}`} tone="accent" />}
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
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
