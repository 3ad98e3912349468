import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomBar, Button, showToast } from '../../../../components/ui';
import { getUsedRowCount, MAX_TABLE_ROW_COUNT } from '../../../../domain/fields/tableRows';
import { getTableRowFields, isEditableField } from '../../../../domain/fields/templateFields';
import type { TemplateTable } from '../../../../domain/formModel/template';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppStore } from '../../../../redux/hooks';
import { selectFieldValues } from '../../../../redux/worksheets/selectors';
import { commonStyles } from '../../../../theme/commonStyles';
import { sizes, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { TRANSPORT_LOG_ID } from '../../sendPatient/patientTransport';
import { useFieldListContext } from '../FieldListContext';
import { getSectionTables, type ListSection } from '../sections';

interface Props {
  section: ListSection;
  onSendPatient: () => void;
}

/** Beside the rail: the section's title and actions. It does not scroll. */
export function SectionHeader(props: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={commonStyles.fill}
      >
        {props.section.title}
      </AppText>
      <SectionActions {...props} isCompact />
    </View>
  );
}

/** Without the rail: the actions of a section that has a table. It does not scroll. */
export function SectionFooter(props: Props): ReactElement | null {
  return getSectionTables(props.section).length === 0 ? null : (
    <BottomBar style={styles.footer}>
      <SectionActions {...props} isCompact={false} />
    </BottomBar>
  );
}

function SectionActions(props: Props & { isCompact: boolean }): ReactElement {
  const { section, isCompact, onSendPatient } = props;
  const store = useAppStore();
  const { periodId, template, moveToField } = useFieldListContext();
  const { isNarrow, fontScale } = useLayout();
  const canSendPatient = section.id === TRANSPORT_LOG_ID;
  const style = !isCompact && styles.footerButton;
  const buttonProps = { isCompact, maxFontScale: MAX_BAR_FONT_SCALE };

  function addRow(table: TemplateTable): void {
    const values = selectFieldValues(store.getState(), periodId, template.code);
    const rowNumber = getUsedRowCount(table, values) + 1;
    const firstField = getTableRowFields(template, table.id, rowNumber).find(isEditableField);
    if (rowNumber > MAX_TABLE_ROW_COUNT) {
      showToast(`A table can have at most ${MAX_TABLE_ROW_COUNT} rows`, 'warning');
    } else if (firstField) {
      moveToField(firstField);
    }
  }

  return (
    <>
      {getSectionTables(section).map(table => (
        <Button
          {...buttonProps}
          key={table.id}
          label="Add row"
          accessibleName={`Add row, ${table.rowLabel}`}
          icon={canSendPatient ? undefined : 'plus'}
          variant={canSendPatient ? 'tinted' : 'primary'}
          onPress={() => addRow(table)}
          style={!canSendPatient && style}
        />
      ))}
      {canSendPatient && (
        <Button
          {...buttonProps}
          label="Send a patient"
          icon={isNarrow || fontScale > 1 ? undefined : 'plus'}
          onPress={onSendPatient}
          style={style}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  footer: { flexDirection: 'row' },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
});
