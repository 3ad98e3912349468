import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import TimeCorrectionSheet from '../../../../components/timeline/TimeCorrectionSheet';
import { AppText, Divider, ListRow, SectionLabel } from '../../../../components/ui';
import UnitSheet from '../../../../components/units/UnitSheet';
import type { BoardProps } from '../../../../components/useBoardEdits';
import { formatBoardTime } from '../../../../domain/board/benchmarks';
import { getUnitHistory, type UnitEvent } from '../../../../domain/roster/unitHistory';
import type { Unit } from '../../../../domain/roster/units';

interface Props extends BoardProps {
  unit: Unit;
  onClose: () => void;
}

/** Edits the unit's name, crew and leader, and corrects the time of any of its moves. */
export default function UnitDetails({ incident, data, unit, onClose }: Props): ReactElement {
  const [correctedEvent, setCorrectedEvent] = useState<UnitEvent | null>(null);
  const events = getUnitHistory(data, unit);
  return (
    <>
      <UnitSheet
        periodId={incident.latestPeriod.id}
        unitId={unit.id}
        listsOnParForm={false}
        onClose={onClose}
      >
        {events.length > 0 && (
          <View>
            <SectionLabel hint="Tap to correct a time">History</SectionLabel>
            {events.map((event, index) => (
              <Fragment key={`${event.record.id}/${event.valueKey}`}>
                {index > 0 && <Divider />}
                <ListRow
                  title={event.description}
                  trailing={
                    <AppText variant="subheading">{formatBoardTime(data, event.at)}</AppText>
                  }
                  onPress={() => setCorrectedEvent(event)}
                />
              </Fragment>
            ))}
          </View>
        )}
      </UnitSheet>
      {correctedEvent && (
        <TimeCorrectionSheet
          recordKey={correctedEvent.record}
          valueKey={correctedEvent.valueKey}
          description={`${unit.name}: ${correctedEvent.description}`}
          onClose={() => setCorrectedEvent(null)}
        />
      )}
    </>
  );
}
