import type { ReactElement } from 'react';
import { View } from 'react-native';
import ButtonRail, { BUTTON_RAIL_WIDTH } from '../../components/formPage/ButtonRail';
import StatusButton from '../../components/status/StatusButton';
import { LogButton, MaydayButton, RedAlertButton } from '../../components/status/StripButtons';
import { useHasStatusItem } from '../../components/status/useStatusItems';
import { AppText, IconButton } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

/** Stands in for the top bar, the status strip and the tabs while the page fills the screen. */
export default function WorksheetRails(props: WorksheetControlProps): ReactElement {
  const { incidentId, isEditing } = props;
  const isHeightShort = useLayout().isLandscapePhone && isEditing;
  const styles = useStyles();
  const periodIndex = useAppSelector(state => selectPeriod(state, props.periodId)?.index);
  const hasStatus = useHasStatusItem(incidentId, ({ kind }) => kind !== 'elapsed');
  const otherModes = getModeOptions(props.template.code).filter(
    ({ value }) => value !== props.mode,
  );

  return (
    <>
      <ButtonRail corner="topLeft">
        {!isHeightShort && (
          <IconButton variant="secondary" icon="chevronLeft" label="Back" onPress={props.onBack} />
        )}
        {!isEditing && (
          <IconButton
            variant="secondary"
            icon="calendar"
            label="Edit in OP"
            onPress={props.onEditPeriod}
          />
        )}
        {!isEditing && props.copyAction && (
          <IconButton {...props.copyAction} variant="secondary" icon="copy" />
        )}
        {!isEditing && (
          <View style={styles.periodLabel}>
            <AppText variant="badge" color="onFill" allowFontScaling={false}>
              {`OP ${periodIndex}`}
            </AppText>
          </View>
        )}
        {isHeightShort && <RedAlertButton incidentId={incidentId} />}
      </ButtonRail>
      {!isHeightShort && (
        <View style={[commonStyles.opaqueToGestures, styles.floatingStrip]}>
          {hasStatus && (
            <View style={styles.status}>
              <StatusButton incidentId={incidentId} isCompact />
            </View>
          )}
          <LogButton incidentId={incidentId} />
        </View>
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

const useStyles = createThemedStyles(({ colors }) => ({
  floatingStrip: {
    position: 'absolute',
    top: spacing.sm,
    right: BUTTON_RAIL_WIDTH + spacing.xs,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  status: { flexDirection: 'row', width: 232 },
  periodLabel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.accentFill,
  },
}));
