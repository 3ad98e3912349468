import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/time/duration';
import { parseMinuteOfDay } from '../../domain/time/timeOfDay';
import {
  formatDate,
  formatTime,
  getEpochMs,
  toTimestamp,
  type Timestamp,
} from '../../domain/time/timestamp';
import { resolveTypedTime } from '../../domain/time/typedTime';
import { useNow } from '../../hooks/useNow';
import { sizes, spacing } from '../../theme/metrics';
import { fonts, MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText, Button, FieldMessage, TextField } from '../ui';

const STEP_MINUTES = [-5, -1, 1, 5];

interface TimeDraft {
  dateText: string;
  timeText: string;
  /** The latest time that the texts resolved to. */
  lastValidTime: Timestamp;
  isValid: boolean;
  /** Until the user types a date, it follows the time across midnight. */
  isDateTyped: boolean;
}

function createTimeDraft(time: Timestamp): TimeDraft {
  return {
    dateText: formatDate(time),
    timeText: formatTime(time),
    lastValidTime: time,
    isValid: true,
    isDateTyped: false,
  };
}

/** Accepts `2027-1-9`, `20270109` and `1/9/2027` too. Returns "Invalid date" for other text. */
function normalizeDate(text: string): string {
  const formats = ['YYYY-MM-DD', 'YYYY-M-D', 'YYYYMMDD', 'MM/DD/YYYY', 'M/D/YYYY'];
  return moment.utc(text.trim(), formats, true).format('YYYY-MM-DD');
}

/** Without a typed date, a time is the one nearest to `initialTime`. */
function resolveTexts(draft: TimeDraft, initialTime: Timestamp): TimeDraft {
  const { dateText, timeText, isDateTyped } = draft;
  const time = resolveTypedTime(isDateTyped ? `${normalizeDate(dateText)} ${timeText}` : timeText, {
    typedAt: initialTime,
    period: { start: initialTime, end: initialTime },
    replacedTime: initialTime,
  });
  return {
    ...draft,
    dateText: time && !isDateTyped ? formatDate(time) : dateText,
    lastValidTime: time ?? draft.lastValidTime,
    isValid: time !== null,
  };
}

interface Props {
  initialTime: Timestamp;
  /** Shown while the time has no error or warning. */
  hint: string;
  /** Receives null while the texts are not a date and a time. */
  onChange: (time: Timestamp | null) => void;
}

/** Edits an event's date and time by typing, or in steps of 1 and 5 minutes. */
export default function TimeEditor({ initialTime, hint, onChange }: Props): ReactElement {
  const [draft, setDraft] = useState(() => createTimeDraft(initialTime));
  const nextMinuteMs = (Math.floor(useNow(MS_PER_MINUTE) / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
  const inputProps = {
    isLabelHidden: true,
    keyboardType: 'numbers-and-punctuation',
    returnKeyType: 'done',
    autoCorrect: false,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.field,
  } as const;

  function changeDraft(nextDraft: TimeDraft): void {
    setDraft(nextDraft);
    onChange(nextDraft.isValid ? nextDraft.lastValidTime : null);
  }

  function changeTexts(patch: Partial<TimeDraft>): void {
    changeDraft(resolveTexts({ ...draft, ...patch }, initialTime));
  }

  function addMinutes(minutes: number): void {
    const time = moment.parseZone(draft.lastValidTime).add(minutes, 'minutes');
    changeDraft(createTimeDraft(toTimestamp(time)));
  }

  function renderMessage(): ReactElement {
    if (!draft.isValid) {
      const isTimeValid = parseMinuteOfDay(draft.timeText) !== null;
      const example = isTimeValid
        ? `date such as ${formatDate(draft.lastValidTime)}`
        : 'time such as 14:30';
      return <FieldMessage message={`Enter a ${example}.`} />;
    }
    return getEpochMs(draft.lastValidTime) >= nextMinuteMs ? (
      <FieldMessage tone="warning" message="This time is in the future." />
    ) : (
      <AppText color="textSecondary">{hint}</AppText>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          {...inputProps}
          label="Date"
          value={draft.dateText}
          onChangeText={dateText => changeTexts({ dateText, isDateTyped: true })}
          inputStyle={styles.dateInput}
        />
        <TextField
          {...inputProps}
          label="Time"
          value={draft.timeText}
          onChangeText={timeText => changeTexts({ timeText })}
          selectTextOnFocus
          inputStyle={styles.timeInput}
        />
      </View>
      <View style={styles.row}>
        {STEP_MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={`${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} min`}
            variant="secondary"
            isCompact
            isRepeatable
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={() => addMinutes(minutes)}
            style={styles.step}
          />
        ))}
      </View>
      <View style={styles.message}>{renderMessage()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  dateInput: { height: 60 },
  timeInput: { height: 60, paddingVertical: 0, fontFamily: fonts.black, fontSize: 28 },
  step: { flex: 1, minHeight: sizes.mainButton, paddingHorizontal: 0 },
  // Two lines are reserved, so that a warning does not move the step buttons of a bottom sheet.
  message: { minHeight: 42, justifyContent: 'center' },
});
