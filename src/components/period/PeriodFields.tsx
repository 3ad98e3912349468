import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { validatePeriod, type PeriodDraft } from '../../domain/incidentValidation';
import {
  DEFAULT_DURATION_MINUTES,
  formatUtcOffset,
  isInDeviceZone,
  setRangeBound,
  setRangeDuration,
} from '../../domain/periods';
import AppText from '../ui/AppText';
import FieldMessage from '../ui/FieldMessage';
import TextField from '../ui/TextField';
import PeriodBoundField from './PeriodBoundField';
import DurationChips from './DurationChips';

interface Props {
  draft: PeriodDraft;
  onChange: (draft: PeriodDraft) => void;
  overlapWarning?: string;
  /** For a draft of the default duration: the end moves with the start until the user picks one. */
  keepsDuration?: boolean;
  completedByRef?: Ref<TextInput>;
}

export default function PeriodFields(props: Props): ReactElement {
  const { draft, onChange, overlapWarning, keepsDuration = false, completedByRef } = props;
  const [openPickerLabel, setOpenPickerLabel] = useState<string | null>(null);
  const [isEndLinked, setIsEndLinked] = useState(keepsDuration);
  // Not read from `draft`, where an end in the hour that DST skips is one hour later.
  const [linkedMinutes, setLinkedMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const errors = validatePeriod(draft);
  const pickerProps = { openPickerLabel, onOpenPickerChange: setOpenPickerLabel };

  function changeStart(wallClock: string): void {
    const range = setRangeBound(draft, 'start', wallClock);
    const { end } = isEndLinked ? setRangeDuration(range, linkedMinutes) : range;
    onChange({ ...draft, start: range.start, end });
  }

  function changeEnd(wallClock: string): void {
    setIsEndLinked(false);
    onChange({ ...draft, ...setRangeBound(draft, 'end', wallClock) });
  }

  function changeDuration(wallClockMinutes: number): void {
    setLinkedMinutes(wallClockMinutes);
    onChange({ ...draft, ...setRangeDuration(draft, wallClockMinutes) });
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
      <DurationChips range={draft} onSelect={changeDuration} />
      {!isInDeviceZone(draft) && (
        <AppText variant="caption" color="textSecondary">
          {`Times are those of the scene (UTC${formatUtcOffset(draft.start)}), not of this device.`}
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
        onChangeText={completedBy => onChange({ ...draft, completedBy })}
      />
    </>
  );
}
