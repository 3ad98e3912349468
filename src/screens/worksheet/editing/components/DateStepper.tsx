import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldMessage, IconButton } from '../../../../components/ui';
import { isInvalidTime } from '../../../../domain/fields/input';
import type { Field, WorksheetCode } from '../../../../domain/formModel/template';
import { parseTimestamp, type Timestamp } from '../../../../domain/time/timestamp';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { selectFieldValue } from '../../../../redux/worksheets/selectors';
import { setFieldValues } from '../../../../redux/worksheets/thunks';
import { radius, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  field: Field;
}

/** Corrects the date of a time field, or says that its text is not a time. Key it by the field. */
export default function DateStepper(props: Props): ReactElement | null {
  const { periodId, templateCode, field } = props;
  const value = useAppSelector(state => selectFieldValue(state, periodId, templateCode, field.id));
  const [initialValue] = useState(value);
  const timestamp = parseTimestamp(value);
  if (timestamp) {
    return <DayButtons {...props} timestamp={timestamp} />;
  }
  // Text that is being typed is incomplete, not invalid.
  return value === initialValue && isInvalidTime(field, value) ? (
    <FieldMessage message="Not a time. Type it like 1430." tone="warning" />
  ) : null;
}

function DayButtons(props: Props & { timestamp: Timestamp }): ReactElement {
  const { periodId, templateCode, field, timestamp } = props;
  const dispatch = useAppDispatch();
  const dateText = moment.parseZone(timestamp).format('dddd, YYYY-MM-DD');
  useAnnouncement(dateText);

  // Entered as wall-clock text, so that the time gets the UTC offset of its new date.
  function addDays(dayCount: number): void {
    const text = moment.parseZone(timestamp).add(dayCount, 'days').format('YYYY-MM-DD HH:mm');
    dispatch(setFieldValues(periodId, templateCode, { [field.id]: text }));
  }

  return (
    <View style={styles.row}>
      <IconButton {...buttonProps} icon="minus" label="Day before" onPress={() => addDays(-1)} />
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.date}>
        {dateText}
      </AppText>
      <IconButton {...buttonProps} icon="plus" label="Day after" onPress={() => addDays(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1, textAlign: 'center' },
  button: { borderRadius: radius.field },
});

const buttonProps = { variant: 'tinted', isRepeatable: true, style: styles.button } as const;
