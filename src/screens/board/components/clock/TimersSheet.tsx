import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import MinutesSheet, { WORK_PERIOD_TEXTS } from '../../../../components/MinutesSheet';
import ParClockSheet, {
  ALERT_NOTICE,
  getClockTitle,
} from '../../../../components/rollCall/ParClockSheet';
import { Divider, IconTile, ListRow, Sheet } from '../../../../components/ui';
import { useIncidentChange, type BoardProps } from '../../../../components/useBoardEdits';
import { getParClock } from '../../../../domain/rollCall/parClock';
import { formatDuration } from '../../../../domain/time/duration';
import { updateIncident } from '../../../../redux/incidents/thunks';

interface Props extends BoardProps {
  onClose: () => void;
}

/** Sets this incident's PAR interval or work period. */
export default function TimersSheet({ incident, data, onClose }: Props): ReactElement {
  const changeIncident = useIncidentChange();
  const [timer, setTimer] = useState<'par' | 'workPeriod' | null>(null);
  const { workPeriodMinutes } = incident;
  const clock = getParClock(data);

  if (timer === 'par') {
    return <ParClockSheet periodId={incident.latestPeriod.id} clock={clock} onClose={onClose} />;
  }
  if (timer === 'workPeriod') {
    return (
      <MinutesSheet
        {...WORK_PERIOD_TEXTS}
        minutes={workPeriodMinutes}
        onChange={minutes =>
          changeIncident(updateIncident(incident.id, { workPeriodMinutes: minutes }))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Timers" subtitle="For this incident" onClose={onClose}>
      <View>
        <ListRow
          title={getClockTitle(clock)}
          subtitle={ALERT_NOTICE}
          leading={<IconTile icon="clock" />}
          onPress={() => setTimer('par')}
        />
        <Divider />
        <ListRow
          title={
            workPeriodMinutes
              ? `Work period of ${formatDuration(workPeriodMinutes)}`
              : 'Set a work period'
          }
          subtitle={WORK_PERIOD_TEXTS.description}
          leading={<IconTile icon="hardHat" tone="warning" />}
          onPress={() => setTimer('workPeriod')}
        />
      </View>
    </Sheet>
  );
}
