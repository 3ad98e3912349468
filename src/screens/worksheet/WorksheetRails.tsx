import type { ReactElement } from 'react';
import { View } from 'react-native';
import ButtonRail from '../../components/formPage/ButtonRail';
import { AppText, IconButton } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import MaydayButton from './MaydayButton';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

/** Stands in for the top bar and the tabs while the page fills the screen. */
export default function WorksheetRails(props: WorksheetControlProps): ReactElement {
  const { isEditing, onMayday } = props;
  const { isLandscapePhone } = useLayout();
  const styles = useStyles();
  const periodIndex = useAppSelector(state => selectPeriod(state, props.periodId)?.index);
  const otherModes = getModeOptions(props.template.code).filter(
    ({ value }) => value !== props.mode,
  );

  return (
    <>
      <ButtonRail corner="topLeft">
        {!(isEditing && isLandscapePhone) && (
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
        <View style={styles.periodLabel}>
          <AppText
            variant="badge"
            color="onFill"
            allowFontScaling={false}
          >{`OP ${periodIndex}`}</AppText>
        </View>
      </ButtonRail>
      <ButtonRail corner="topRight">
        {onMayday && <MaydayButton onPress={onMayday} />}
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
  periodLabel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.accentFill,
  },
}));
