import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import TimeCorrectionSheet from '../../components/timeline/TimeCorrectionSheet';
import { formatBoardTime } from '../../domain/board/benchmarks';
import type { IncidentSummary } from '../../domain/incident/incident';
import { MAYDAYS } from '../../domain/records/collections';
import type { IncidentData } from '../../domain/records/incidentData';
import { getMaydayTitle } from '../../domain/records/maydays';
import { readText, readTime, type IncidentRecord } from '../../domain/records/record';
import type { AppNavigation } from '../../navigation/routes';

/** What every part of the Mayday screen shows and edits. */
export interface MaydayProps {
  incident: IncidentSummary;
  data: IncidentData;
  mayday: IncidentRecord;
}

export interface MaydayTimes {
  /** Blank until the time is recorded. Text that is not a time stays as typed. */
  getTimeText: (valueKey: string) => string;
  editTime: (valueKey: string, label: string) => void;
  /** The caller renders it. */
  correctionSheet: ReactNode;
}

export function useMaydayTimes({ data, mayday }: MaydayProps): MaydayTimes {
  const navigation = useNavigation<AppNavigation>();
  const [target, setTarget] = useState<{ valueKey: string; label: string } | null>(null);

  function getTimeText(valueKey: string): string {
    const time = readTime(mayday, valueKey);
    return time ? formatBoardTime(data, time) : readText(mayday, valueKey);
  }

  function editTime(valueKey: string, label: string): void {
    if (readTime(mayday, valueKey)) {
      setTarget({ valueKey, label });
    } else {
      // Only CW-F's boxes accept text such as "approx 14:35", so it is edited there.
      navigation.navigate('Worksheet', {
        periodId: mayday.periodId,
        templateCode: 'CW-F',
        targetFieldId: `${MAYDAYS}.${mayday.position}.${valueKey}`,
      });
    }
  }

  const correctionSheet = target && (
    <TimeCorrectionSheet
      recordKey={mayday}
      valueKey={target.valueKey}
      description={`${getMaydayTitle(mayday)}: ${target.label}`}
      onClose={() => setTarget(null)}
    />
  );
  return { getTimeText, editTime, correctionSheet };
}
