import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../../components/ui';
import { getLogLines } from '../../../domain/activityLog/logLines';
import { useLayout } from '../../../hooks/useLayout';
import { selectLog, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import KeyboardHiddenView from '../KeyboardHiddenView';
import { useNoteDraft } from '../useNoteDraft';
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
  const draft = useNoteDraft(runKey, null);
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
            <OfficerCard runKey={runKey} isHighlighted={targetsOfficer} />
          </View>
        </KeyboardHiddenView>
        {lines.length > 0 ? (
          <LogList
            template={getChecklistTemplate(runKey.role)}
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
      <LogInput runKey={runKey} draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  officerColumn: { width: 264 },
});
