import type { ReactElement } from 'react';
import { View } from 'react-native';
import ButtonRail, { BUTTON_RAIL_WIDTH } from '../../../components/formPage/ButtonRail';
import StatusButton from '../../../components/status/StatusButton';
import { LogButton, MaydayButton } from '../../../components/status/StripButtons';
import { useHasStatusItem, type StatusFilter } from '../../../components/status/useStatusItems';
import { AppText, IconButton } from '../../../components/ui';
import { isUrgentAlert } from '../../../domain/status/statusItems';
import { useLayout } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { getModeOptions, type WorksheetControlProps } from '../worksheetControls';

/** Replaces the top bar, the status strip and the tabs while the page fills the screen. */
export default function WorksheetRails(props: WorksheetControlProps): ReactElement {
  const { incidentId, isEditing } = props;
  const { isLandscapePhone } = useLayout();
  const styles = useStyles();
  const otherModes = getModeOptions(props.template.code).filter(
    ({ value }) => value !== props.mode,
  );

  return (
    <>
      {/* Only one row fits above a phone's keyboard. */}
      {isLandscapePhone && isEditing ? (
        <View style={[styles.floatingRow, styles.leftRow]}>
          <FloatingStatus incidentId={incidentId} filter={isUrgentAlert} />
        </View>
      ) : (
        <>
          <PeriodRail {...props} />
          <View style={[commonStyles.opaqueToGestures, styles.floatingRow, styles.rightRow]}>
            <FloatingStatus incidentId={incidentId} filter={({ kind }) => kind !== 'elapsed'} />
            <LogButton incidentId={incidentId} />
          </View>
        </>
      )}
      <ButtonRail corner="topRight">
        <MaydayButton incidentId={incidentId} />
        {!isEditing &&
          otherModes.map(({ value, icon, label }) => (
            <IconButton
              key={value}
              variant="secondary"
              icon={icon}
              label={label}
              onPress={() => props.onModeChange(value)}
            />
          ))}
        {!isEditing && (
          <IconButton variant="secondary" icon="share" label="Share" onPress={props.onShare} />
        )}
      </ButtonRail>
    </>
  );
}

/** While a field is edited, the editing bar names the period. */
function PeriodRail(props: WorksheetControlProps): ReactElement {
  const { periodId, isEditing, copyAction, onBack, onEditPeriod } = props;
  const styles = useStyles();
  const periodIndex = useAppSelector(state => selectPeriod(state, periodId)?.index);
  return (
    <ButtonRail corner="topLeft">
      <IconButton variant="secondary" icon="chevronLeft" label="Back" onPress={onBack} />
      {!isEditing && (
        <IconButton variant="secondary" icon="calendar" label="Edit in OP" onPress={onEditPeriod} />
      )}
      {!isEditing && copyAction && <IconButton {...copyAction} variant="secondary" icon="copy" />}
      {!isEditing && (
        <View style={styles.periodLabel}>
          <AppText variant="badge" color="onFill" allowFontScaling={false}>
            {`OP ${periodIndex}`}
          </AppText>
        </View>
      )}
    </ButtonRail>
  );
}

/** Covers none of the page unless an item passes `filter`. */
function FloatingStatus(props: { incidentId: string; filter: StatusFilter }): ReactElement | null {
  const styles = useStyles();
  return useHasStatusItem(props.incidentId, props.filter) ? (
    <View style={styles.status}>
      <StatusButton {...props} isCompact />
    </View>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  floatingRow: { position: 'absolute', top: spacing.sm, flexDirection: 'row', gap: spacing.sm },
  leftRow: { left: spacing.sm },
  rightRow: { right: BUTTON_RAIL_WIDTH + spacing.xs },
  status: { flexDirection: 'row', width: 200 },
  periodLabel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.accentFill,
  },
}));
