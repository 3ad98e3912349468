import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  getWallClockMinutes,
  isInDeviceZone,
  setRangeBound,
  setRangeDuration,
} from '../../domain/incident/periods';
import { validatePeriod, type PeriodDraft } from '../../domain/incident/validation';
import { MINUTES_PER_HOUR } from '../../domain/time/duration';
import { getUtcOffset } from '../../domain/time/timestamp';
import { spacing } from '../../theme/metrics';
import { AppText, Chip, FieldMessage, TextField } from '../ui';
import PeriodBoundField from './PeriodBoundField';

const DURATION_HOURS = [4, 8, 12, 24];

interface Props {
  draft: PeriodDraft;
  onChange: (patch: Partial<PeriodDraft>) => void;
  overlapWarning?: string;
  /** The end follows the start at this duration until the user picks an end. */
  initialLinkedMinutes?: number;
  completedByRef?: Ref<TextInput>;
}

export default function PeriodFields(props: Props): ReactElement {
  const { draft, onChange, overlapWarning, initialLinkedMinutes, completedByRef } = props;
  const [openPickerLabel, setOpenPickerLabel] = useState<string | null>(null);
  // Not read from `draft`, where an end in the hour that DST skips is one hour later.
  const [linkedMinutes, setLinkedMinutes] = useState(initialLinkedMinutes);
  const durationMinutes = getWallClockMinutes(draft);
  const errors = validatePeriod(draft);
  const pickerProps = { openPickerLabel, onOpenPickerChange: setOpenPickerLabel };

  function changeStart(wallClock: string): void {
    const range = setRangeBound(draft, 'start', wallClock);
    onChange(linkedMinutes === undefined ? range : setRangeDuration(range, linkedMinutes));
  }

  function changeEnd(wallClock: string): void {
    setLinkedMinutes(undefined);
    onChange(setRangeBound(draft, 'end', wallClock));
  }

  function changeDuration(wallClockMinutes: number): void {
    if (linkedMinutes !== undefined) {
      setLinkedMinutes(wallClockMinutes);
    }
    onChange(setRangeDuration(draft, wallClockMinutes));
  }

  return (
    <>
      <PeriodBoundField label="Start" value={draft.start} onChange={changeStart} {...pickerProps} />
      <PeriodBoundField
        label="End"
        value={draft.end}
        error={errors.end}
        onChange={changeEnd}
        {...pickerProps}
      />
      {overlapWarning !== undefined && errors.end === undefined && (
        <FieldMessage tone="warning" message={overlapWarning} />
      )}
      <View role="group" aria-label="Length" style={styles.chips}>
        {DURATION_HOURS.map(hours => (
          <Chip
            key={hours}
            label={`${hours} h`}
            isOnCard
            isSelected={durationMinutes === hours * MINUTES_PER_HOUR}
            onPress={() => changeDuration(hours * MINUTES_PER_HOUR)}
          />
        ))}
      </View>
      {!isInDeviceZone(draft) && (
        <AppText variant="caption" color="textSecondary">
          {`Times are those of the scene (UTC${getUtcOffset(draft.start)}), not of this device.`}
        </AppText>
      )}
      <TextField
        ref={completedByRef}
        label="Completed by"
        value={draft.completedBy}
        error={errors.completedBy}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setOpenPickerLabel(null)}
        onChangeText={completedBy => onChange({ completedBy })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
