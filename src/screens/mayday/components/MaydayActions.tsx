import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LogSheet from '../../../components/log/LogSheet';
import {
  ActionMenu,
  Button,
  ConfirmDialog,
  IconButton,
  showToast,
  type MenuAction,
} from '../../../components/ui';
import { useParControls } from '../../../components/useBoardEdits';
import { restoreTime, strikeOutTime } from '../../../domain/records/corrections';
import { getMaydayTitle, getOpenMaydays, stampMayday } from '../../../domain/records/maydays';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../redux/hooks';
import { addMayday } from '../../../redux/mayday/thunks';
import { saveEdit } from '../../../redux/records/editThunks';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { MaydayProps } from '../useMaydayTimes';

interface Props extends MaydayProps {
  onShowMayday: (maydayId: string) => void;
}

/** The buttons that declare another Mayday, start a PAR and open the log sheet. */
export function MaydayActions({ incident, data, mayday, onShowMayday }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { hasOpenRound, startError, startPar, openRollCall } = useParControls({ incident, data });
  const [isLogging, setIsLogging] = useState(false);
  const { isNarrow, isLandscapePhone, fontScale } = useLayout();
  const hasIcons = !isNarrow && fontScale <= 1;
  const buttonProps = {
    isCompact: isLandscapePhone,
    maxFontScale: MAX_BAR_FONT_SCALE,
    style: !isLandscapePhone && styles.button,
  };

  function addAnotherMayday(): void {
    const maydayId = dispatch(addMayday(incident.id));
    if (maydayId) {
      onShowMayday(maydayId);
    }
  }

  function handleParPress(): void {
    if (hasOpenRound) {
      openRollCall();
    } else if (startError) {
      showToast(startError, 'warning');
    } else {
      dispatch(
        saveEdit(incident.latestPeriod.id, edit => stampMayday(edit, mayday.id, 'parStarted')),
      );
      startPar('Mayday or missing member');
    }
  }

  return (
    <View style={styles.row}>
      {!incident.closedAt && (
        <>
          <Button
            {...buttonProps}
            label="Another"
            icon={hasIcons ? 'plus' : undefined}
            variant="secondary"
            onPress={addAnotherMayday}
          />
          <Button
            {...buttonProps}
            label={hasOpenRound ? 'Open PAR' : 'Start PAR'}
            icon={hasIcons ? 'users' : undefined}
            onPress={handleParPress}
          />
        </>
      )}
      <Button
        {...buttonProps}
        label="Log"
        icon={hasIcons ? 'pencil' : undefined}
        variant="secondary"
        onPress={() => setIsLogging(true)}
      />
      {isLogging && <LogSheet incidentId={incident.id} onClose={() => setIsLogging(false)} />}
    </View>
  );
}

interface MenuProps extends Props {
  /** Called when the last open Mayday has been struck out. */
  onExit: () => void;
}

/** Strikes out a Mayday that was declared by mistake, or restores it. */
export function MaydayMenu({ data, mayday, onShowMayday, onExit }: MenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const title = getMaydayTitle(mayday);
  const declaration = { recordKey: mayday, valueKey: 'received' };

  function restoreMayday(): void {
    dispatch(saveEdit(mayday.periodId, edit => restoreTime(edit, declaration)));
  }

  function strikeOutMayday(): void {
    dispatch(saveEdit(mayday.periodId, edit => strikeOutTime(edit, declaration)));
    showToast(`${title} struck out`, 'success', { label: 'Undo', onPress: restoreMayday });
    const otherMayday = getOpenMaydays(data).find(({ id }) => id !== mayday.id);
    if (otherMayday) {
      onShowMayday(otherMayday.id);
    } else {
      onExit();
    }
  }

  const action: MenuAction = mayday.values.struckOutAt
    ? { label: 'Restore Mayday', icon: 'undo', onPress: restoreMayday }
    : {
        label: 'Declared by mistake',
        description: 'Ends its alert and strikes it out',
        icon: 'eraser',
        isDestructive: true,
        onPress: () => setOverlay('confirmation'),
      };

  return (
    <>
      <IconButton icon="more" label="More actions" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <ActionMenu title={title} actions={[action]} onClose={closeOverlay} />}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          title={`Strike out ${title}?`}
          message="Its alert ends. It stays on the worksheet and the timeline, marked as declared by mistake."
          confirmLabel="Strike out"
          onConfirm={strikeOutMayday}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
