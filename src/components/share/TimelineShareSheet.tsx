import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../domain/formModel/template';
import type { IncidentData } from '../../domain/records/incidentData';
import { getWorksheetValues } from '../../domain/records/worksheetView';
import { formatCount, formatNumber } from '../../domain/text/counts';
import type { TimelineEvent } from '../../domain/timeline/event';
import { FULL_SELECTION, type SelectableForm } from '../../export/formSelection';
import { filterEvents } from '../../export/timelineExport';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import { selectIncidentData } from '../../redux/records/selectors';
import { exportTimeline } from '../../redux/share/thunks';
import { selectTimeline } from '../../redux/timeline/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Banner, Button, Sheet } from '../ui';
import ExportProgressPanel from './ExportProgressPanel';
import FormChooser from './FormChooser';
import { useShareExport } from './useShareExport';

const FORMATS = [
  { extension: 'csv', label: 'Share CSV', variant: 'secondary' },
  { extension: 'pdf', label: 'Share PDF', variant: 'primary' },
] as const;

/** Returns the forms that have events, ordered by period. */
function getEventForms(data: IncidentData, events: readonly TimelineEvent[]): SelectableForm[] {
  return data.periods.flatMap(period => {
    const codes = new Set(
      events.filter(({ periodId }) => periodId === period.id).flatMap(event => event.formCodes),
    );
    return [
      ...WORKSHEET_CODES.filter(code => codes.has(code)).map(code => ({
        period,
        code,
        values: getWorksheetValues(data, period.id, code),
      })),
      ...CHECKLIST_ROLES.filter(code => codes.has(code)).map(code => ({ period, code })),
    ];
  });
}

interface Props {
  /** The incident must be loaded in the store. */
  incidentId: string;
  onClose: () => void;
}

export default function TimelineShareSheet({ incidentId, onClose }: Props): ReactElement | null {
  const incident = useAppSelector(state => selectIncident(state, incidentId));
  const data = useAppSelector(state => selectIncidentData(state, incidentId));
  const allEvents = useAppSelector(state => selectTimeline(state, incidentId));
  const forms = useMemo(() => (data ? getEventForms(data, allEvents) : []), [data, allEvents]);
  const [selection, setSelection] = useState(FULL_SELECTION);
  const { job, shareExport } = useShareExport(onClose);
  if (!incident) {
    return null;
  }

  const periods = incident.periods.filter(({ id }) => !selection.excludedPeriodIds.includes(id));
  const events = filterEvents(allEvents, selection, forms);
  const isPartial = events.length < allEvents.length;
  const totalText = formatCount(allEvents.length, 'event');
  const countText = isPartial ? `${formatNumber(events.length)} of ${totalText}` : totalText;
  const shareButtons = (
    <View style={styles.buttons}>
      {FORMATS.map(({ extension, label, variant }) => (
        <Button
          key={extension}
          label={label}
          variant={variant}
          isDisabled={periods.length === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() =>
            shareExport(exportTimeline({ incident, periods, events, isPartial }, extension))
          }
          style={commonStyles.fill}
        />
      ))}
    </View>
  );

  return (
    <Sheet
      title="Share timeline"
      subtitle={periods.length > 0 ? `${countText}, oldest first` : 'Choose at least one period'}
      onClose={onClose}
      footer={job ? <ExportProgressPanel job={job} /> : shareButtons}
    >
      {forms.length > 0 ? (
        <FormChooser
          periods={[...incident.periods]}
          forms={forms}
          selection={selection}
          onChange={setSelection}
        />
      ) : (
        <Banner
          tone="accent"
          icon="info"
          title="Nothing is recorded yet"
          message="The timeline has only the start of each period so far."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
