import type { ReactElement } from 'react';
import ButtonRail from '../../components/formPage/ButtonRail';
import IconButton from '../../components/ui/IconButton';
import { useLayout } from '../../hooks/useLayout';
import MaydayButton from './MaydayButton';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

/** Stands in for the top bar and the tabs while the page fills the screen. */
export default function WorksheetRails(props: WorksheetControlProps): ReactElement {
  const { isEditing, onMayday } = props;
  const { isLandscapePhone } = useLayout();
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
