import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useLogDraft } from '../../../components/log/useLogDraft';
import { EmptyState } from '../../../components/ui';
import { getLogLines } from '../../../domain/activityLog/logLines';
import { useLayout } from '../../../hooks/useLayout';
import { selectLog, selectOfficers } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useAppSelector } from '../../../redux/hooks';
import { commonStyles } from '../../../theme/commonStyles';
import KeyboardHiddenView from './KeyboardHiddenView';
import LogInput from './LogInput';
import LogList from './LogList';
import OfficerCard from './OfficerCard';

interface Props {
  runKey: RunKey;
  targetEntryId?: string;
  targetsOfficer?: boolean;
  onTypingChange?: (isTyping: boolean) => void;
}

export default function LogView(props: Props): ReactElement {
  const { runKey, targetEntryId, targetsOfficer, onTypingChange } = props;
  const { isLandscapePhone } = useLayout();
  const draft = useLogDraft(runKey);
  const officers = useAppSelector(state => selectOfficers(state, runKey));
  // The entry being typed is already in the log, but shows only in the input.
  const finishedEntries = useAppSelector(
    state => selectLog(state, runKey).filter(entry => entry.id !== draft.entryId),
    shallowEqual,
  );
  const lines = useMemo(() => getLogLines(finishedEntries), [finishedEntries]);
  const isTyping = draft.text !== '';

  useEffect(() => {
    onTypingChange?.(isTyping);
    return () => onTypingChange?.(false);
  }, [isTyping, onTypingChange]);

  return (
    <View style={commonStyles.fill}>
      <View style={[commonStyles.fill, isLandscapePhone && styles.columns]}>
        <KeyboardHiddenView>
          <View style={isLandscapePhone && styles.officerColumn}>
            <OfficerCard runKey={runKey} officers={officers} isHighlighted={targetsOfficer} />
          </View>
        </KeyboardHiddenView>
        {lines.length > 0 ? (
          <LogList
            runKey={runKey}
            officers={officers}
            lines={lines}
            targetEntryId={targetEntryId}
          />
        ) : (
          <EmptyState
            icon="clock"
            title="Nothing logged yet"
            message="Check a task, or type an event or decision below. Each is logged with its time for your ICS 214."
          />
        )}
      </View>
      <LogInput draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  officerColumn: { width: 320 },
});
