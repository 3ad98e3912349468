import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import type { SaveStatus } from '../../storage/writeQueue';
import type { ColorName } from '../../theme/themes';
import { BarCaption, TopBar } from '../ui';

const STATUS_LABELS: Record<SaveStatus, { text: string; color: ColorName }> = {
  saving: { text: 'Saving', color: 'textSecondary' },
  saved: { text: 'Saved', color: 'success' },
  notSaved: { text: 'Not saved', color: 'danger' },
};

interface Props {
  periodId: string;
  title: string;
  onBack: () => void;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

/** Truncates the incident's name first, so the period and the save status stay visible. */
export default function FormTopBar({ periodId, title, onBack, children }: Props): ReactElement {
  const periodIndex = useAppSelector(state => selectPeriod(state, periodId)?.index);
  const incidentName = useAppSelector(state => selectPeriodIncident(state, periodId)?.name);
  const subtitle = incidentName !== undefined && (
    <View style={styles.subtitle}>
      <BarCaption isShrinkable>{incidentName}</BarCaption>
      <BarCaption>{`· OP ${periodIndex} ·`}</BarCaption>
      <SaveStatusLabel />
    </View>
  );
  return (
    <TopBar title={title} subtitle={subtitle} onBack={onBack}>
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
});
