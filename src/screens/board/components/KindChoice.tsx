import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import KindTiles from '../../../components/KindTiles';
import { AppText, Button, Sheet } from '../../../components/ui';
import { useIncidentChange } from '../../../components/useBoardEdits';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { setIncidentKind } from '../../../redux/board/thunks';
import { spacing } from '../../../theme/metrics';

interface Props {
  incident: IncidentSummary;
}

/** Replaces the units and benchmarks until the incident has a kind. */
export function KindQuestion({ incident }: Props): ReactElement {
  const changeIncident = useIncidentChange();
  return (
    <ScrollView contentContainerStyle={styles.question}>
      <AppText role="heading" variant="title">
        What kind of incident is this?
      </AppText>
      <AppText color="textSecondary">
        The kind picks the command worksheet that the Board fills, with its tasks and benchmarks.
        You can change it later.
      </AppText>
      <KindTiles onChoose={kind => changeIncident(setIncidentKind(incident, kind))} />
    </ScrollView>
  );
}

export function ChangeKindButton({ incident }: Props): ReactElement {
  const changeIncident = useIncidentChange();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        label="Change kind of incident"
        variant="plain"
        isCompact
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Kind of incident" onClose={() => setIsChoosing(false)}>
          <AppText color="textSecondary">
            The Board then fills that kind’s command worksheet. Units stay where they are, and what
            is already recorded stays on its own worksheet.
          </AppText>
          <KindTiles
            selectedKind={incident.kind}
            isOutlined
            onChoose={kind => {
              setIsChoosing(false);
              changeIncident(setIncidentKind(incident, kind));
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md, padding: spacing.lg },
});
