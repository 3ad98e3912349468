import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AppText, Card } from '../../../../components/ui';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field } from '../../../../domain/formModel/template';
import { getPatientTotals } from '../../../../domain/formulas/patientFormulas';
import { formatQuantity, isNegative } from '../../../../domain/formulas/quantity';
import { useLayout } from '../../../../hooks/useLayout';
import { triageColors } from '../../../../theme/colors';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles } from '../../../../theme/useTheme';
import { TRANSPORT_LOG_ID } from '../../sendPatient/patientTransport';
import { findTriageColorName } from '../controls';
import { useFieldSelector } from '../FieldListContext';
import type { FieldBlock } from '../sections';

const BLANK_TEXT = '–';
const MAX_TILE_COLUMN_COUNT = 3;

interface Total {
  label: string;
  text: string;
  warning: string | null;
  accessibleName: string;
}

function createTotal(label: string, name: string, text: string, warning: string | null): Total {
  const accessibleName = [name, text || 'blank', warning].filter(Boolean).join(', ');
  return { label, text: text || BLANK_TEXT, warning, accessibleName };
}

function useTotal(field: Field): Total {
  return useFieldSelector(({ getText, getWarning }) =>
    createTotal(field.label, getFieldName(field), getText(field), getWarning(field)),
  );
}

interface Props {
  field: Field;
}

/** A formula among the inputs of a block or table row. */
export function TotalField({ field }: Props): ReactElement {
  const styles = useStyles();
  const { text, warning, accessibleName } = useTotal(field);
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.field, warning !== null && styles.warning]}
    >
      <TriageMark fieldId={field.id} />
      <AppText color={warning ? 'danger' : 'textSecondary'} style={styles.fieldLabel}>
        {field.label}
      </AppText>
      <AppText variant="heading" color={warning ? 'danger' : 'text'} style={styles.shrinkable}>
        {text}
      </AppText>
    </View>
  );
}

/** The formulas of one block, at the start of their section. */
export function TotalsCard({ block }: { block: FieldBlock }): ReactElement {
  const styles = useStyles();
  if (block.fields[0]?.section === TRANSPORT_LOG_ID) {
    return <PatientTotalsCard loggedFields={block.fields} />;
  }
  return (
    <Card title={block.title} style={styles.card}>
      <View style={styles.tiles}>
        {block.fields.map(field => (
          <FieldTile key={field.id} field={field} tileCount={block.fields.length} />
        ))}
      </View>
    </Card>
  );
}

function PatientTotalsCard({ loggedFields }: { loggedFields: Field[] }): ReactElement {
  const styles = useStyles();
  const { warning, ...textsByLabel } = useFieldSelector(({ values }) => {
    const { counted, transported, onScene } = getPatientTotals(values);
    return {
      Counted: formatQuantity(counted),
      Departed: formatQuantity(transported),
      'On scene': formatQuantity(onScene),
      warning: isNegative(onScene) ? 'More left than were counted' : null,
    };
  });
  return (
    <Card style={styles.card}>
      <View style={styles.tiles}>
        {Object.entries(textsByLabel).map(([label, text]) => (
          <TotalTile
            key={label}
            total={createTotal(label, label, text, label === 'On scene' ? warning : null)}
            tileCount={3}
          />
        ))}
      </View>
      <View style={styles.counts}>
        {loggedFields.map(field => (
          <LoggedCount key={field.id} field={field} />
        ))}
      </View>
    </Card>
  );
}

function FieldTile({ field, tileCount }: Props & { tileCount: number }): ReactElement {
  return <TotalTile total={useTotal(field)} fieldId={field.id} tileCount={tileCount} />;
}

interface TileProps {
  total: Total;
  fieldId?: string;
  tileCount: number;
}

function TotalTile({ total, fieldId = '', tileCount }: TileProps): ReactElement {
  const styles = useStyles();
  const { label, text, warning, accessibleName } = total;
  const { fontScale, isTablet } = useLayout();
  const isFullWidth = fontScale > MAX_BAR_FONT_SCALE && !isTablet;
  const width = `${Math.floor(100 / Math.min(tileCount, MAX_TILE_COLUMN_COUNT))}%` as const;
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.tile, isFullWidth ? styles.fullWidthTile : { width }]}
    >
      <AppText variant="caption" color="textSecondary" style={styles.shrinkable}>
        {label}
      </AppText>
      <View style={styles.value}>
        <TriageMark fieldId={fieldId} />
        <AppText variant="title" color={warning ? 'danger' : 'text'} style={styles.shrinkable}>
          {text}
        </AppText>
        {warning !== null && <Icon name="alert" size={18} color="danger" />}
      </View>
    </View>
  );
}

/** Shortens the label to its first word: "Red patients" reads "Red". */
function LoggedCount({ field }: Props): ReactElement {
  const { text, accessibleName } = useTotal(field);
  return (
    <View accessible role="group" aria-label={accessibleName}>
      <AppText variant="caption" color="textSecondary">
        {`${field.label.split(' ')[0]} ${text}`}
      </AppText>
    </View>
  );
}

/** Marks a triage count with its tag color. The label names the color. */
export function TriageMark({ fieldId }: { fieldId: string }): ReactElement | null {
  const styles = useStyles();
  const colorName = findTriageColorName(fieldId);
  return colorName ? (
    <View style={[styles.triageMark, { backgroundColor: triageColors[colorName].fill }]} />
  ) : null;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
  warning: { backgroundColor: colors.dangerTint },
  fieldLabel: { flexGrow: 1, flexShrink: 1 },
  shrinkable: { flexShrink: 1 },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  tile: { justifyContent: 'space-between', paddingRight: spacing.xs },
  fullWidthTile: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  triageMark: {
    width: 6,
    height: 20,
    borderRadius: radius.pill,
    // Black needs an outline on a dark card.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldBorder,
  },
}));
