import { useState, type ReactElement } from 'react';
import StampTile from '../../../components/StampTile';
import { Button, ConfirmDialog, SectionLabel, TileGrid } from '../../../components/ui';
import { useStampEvent } from '../../../components/useBoardEdits';
import {
  getMaydayTitle,
  isMaydayOpen,
  MAYDAY_ACTION_LABELS,
  MAYDAY_OUTCOME_LABELS,
  stampMayday,
} from '../../../domain/records/maydays';
import { readText } from '../../../domain/records/record';
import type { MaydayProps, MaydayTimes } from '../useMaydayTimes';

interface Props extends MaydayProps {
  times: MaydayTimes;
}

/** The Mayday's own actions and outcome. A tap on a stamped tile opens its time. */
export default function MaydayStamps({ incident, data, mayday, times }: Props): ReactElement {
  const stampEvent = useStampEvent(incident);
  const { getTimeText, editTime } = times;
  const [isClearing, setIsClearing] = useState(false);
  const title = getMaydayTitle(mayday);
  const caller = readText(mayday, 'name') || readText(mayday, 'unit') || 'the caller';

  function stampTime(valueKey: string, label: string): void {
    stampEvent(`${title}: ${label}`, edit => stampMayday(edit, mayday.id, valueKey));
  }

  function renderTiles(labels: Record<string, string>, columnCount = 2): ReactElement {
    return (
      <TileGrid columnCount={columnCount}>
        {Object.entries(labels).map(([valueKey, label]) => {
          const timeText = getTimeText(valueKey);
          return (
            <StampTile
              key={valueKey}
              label={label}
              timeText={timeText}
              onPress={() => (timeText ? editTime(valueKey, label) : stampTime(valueKey, label))}
            />
          );
        })}
      </TileGrid>
    );
  }

  return (
    <>
      <SectionLabel hint="Tap to record the time">Actions</SectionLabel>
      {renderTiles(MAYDAY_ACTION_LABELS)}
      <SectionLabel>Outcome</SectionLabel>
      {renderTiles(MAYDAY_OUTCOME_LABELS)}
      {'cleared' in mayday.values && renderTiles({ cleared: 'Mayday cleared' }, 1)}
      {isMaydayOpen(data, mayday) && (
        <Button
          label="Clear Mayday"
          icon="check"
          variant="danger"
          onPress={() => setIsClearing(true)}
        />
      )}
      {isClearing && (
        <ConfirmDialog
          title={`Clear ${title}?`}
          message={`Its timer stops and its alert leaves every screen. Do this only once ${caller} is safe.`}
          confirmLabel="Clear Mayday"
          onConfirm={() => stampTime('cleared', 'Cleared')}
          onClose={() => setIsClearing(false)}
        />
      )}
    </>
  );
}
