import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import type { SaveStatus } from '../../storage/writeQueue';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import StatusButton from '../status/StatusButton';
import { useHasStatusItem, type StatusFilter } from '../status/useStatusItems';
import { BarCaption, TopBar } from '../ui';

const STATUS_LABELS: Record<SaveStatus, { text: string; color: ColorName }> = {
  saving: { text: 'Saving', color: 'textSecondary' },
  saved: { text: 'Saved', color: 'success' },
  notSaved: { text: 'Not saved', color: 'danger' },
};

interface Props {
  periodId: string;
  title: string;
  /** Selects the status items that replace the title, on a screen without the status strip. */
  alertFilter?: StatusFilter;
  onBack: () => void;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

/** Truncates the incident's name first, so the period and the save status stay visible. */
export default function FormTopBar(props: Props): ReactElement {
  const { periodId, title, alertFilter, onBack, children } = props;
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId ?? '');
  const periodIndex = useAppSelector(state => selectPeriod(state, periodId)?.index);
  const incidentName = useAppSelector(state => selectPeriodIncident(state, periodId)?.name);
  const hasAlert = useHasStatusItem(incidentId, alertFilter);
  const subtitle = incidentName !== undefined && (
    <View style={styles.subtitle}>
      <BarCaption isShrinkable>{incidentName}</BarCaption>
      <BarCaption>{`· OP ${periodIndex} ·`}</BarCaption>
      <SaveStatusLabel />
    </View>
  );
  const alert = hasAlert && (
    <View style={styles.alert}>
      <View role="heading" aria-label={title} style={styles.periodColumn}>
        <BarCaption color="text">{`OP ${periodIndex}`}</BarCaption>
        <SaveStatusLabel />
      </View>
      <StatusButton incidentId={incidentId} filter={alertFilter} isCompact />
    </View>
  );
  return (
    <TopBar title={title} subtitle={subtitle} titleReplacement={alert} onBack={onBack}>
      {children}
    </TopBar>
  );
}

/** A separate component, so that a save re-renders only this label. */
function SaveStatusLabel(): ReactElement {
  const { text, color } = STATUS_LABELS[useSaveStatus()];
  return <BarCaption color={color}>{text}</BarCaption>;
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexShrink: 1, gap: 3 },
  alert: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // As wide as "Saving", so that a save does not resize the alert.
  periodColumn: { minWidth: 42 },
});
