import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DiscardDialog from '../../components/ui/DiscardDialog';
import PeriodFields from '../../components/period/PeriodFields';
import SaveButton from '../../components/ui/SaveButton';
import BottomBar from '../../components/ui/BottomBar';
import Card from '../../components/ui/Card';
import FormScrollView from '../../components/ui/FormScrollView';
import Screen from '../../components/ui/Screen';
import TopBar from '../../components/ui/TopBar';
import { getOverlapWarning } from '../../domain/periods';
import { useIsFooterShown } from '../../hooks/useIsFooterShown';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident, selectPeriods } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import IncidentFields from './components/IncidentFields';
import { useDiscardGuard } from './useDiscardGuard';
import { useIncidentForm } from './useIncidentForm';

/** To edit an incident, its periods must be in the store; Incident Detail loads them. */
export default function IncidentEditorScreen(props: ScreenProps<'IncidentEditor'>): ReactElement {
  const { navigation, route } = props;
  const { incidentId } = route.params;
  const isNew = incidentId === undefined;
  const incident = useAppSelector(state => (isNew ? undefined : selectIncident(state, incidentId)));
  const periods = useAppSelector(state => incident && selectPeriods(state, incident.id));
  const firstPeriod = periods?.[0];
  const periodIndex = firstPeriod?.index ?? 1;
  const form = useIncidentForm(incident, firstPeriod);
  const { draft, errors, inputRefs, savedIncidentId } = form;
  const isFooterShown = useIsFooterShown();
  const discardPrompt = useDiscardGuard(form.hasUnsavedChanges);

  // Leaving waits for the render after the save, in which the discard guard is off.
  useEffect(() => {
    if (savedIncidentId !== null) {
      navigation.popTo('IncidentDetail', { incidentId: savedIncidentId });
    }
  }, [navigation, savedIncidentId]);

  return (
    <Screen>
      <TopBar
        title={isNew ? 'New incident' : 'Edit incident'}
        subtitle="Only the name is required"
        backKind="close"
        onBack={navigation.goBack}
      />
      <FormScrollView contentStyle={[commonStyles.column, commonStyles.screenRow, styles.cards]}>
        <Card title="Incident">
          <IncidentFields
            draft={draft}
            errors={errors}
            onChange={form.changeDraft}
            focusesName={isNew}
            nameRef={inputRefs.name}
            numberRef={inputRefs.number}
          />
        </Card>
        <Card title={`Operational period ${periodIndex}`}>
          <PeriodFields
            draft={draft}
            onChange={form.changeDraft}
            overlapWarning={periods && getOverlapWarning(draft, periodIndex, periods)}
            keepsDuration={isNew}
            completedByRef={inputRefs.completedBy}
          />
        </Card>
      </FormScrollView>
      <BottomBar style={!isFooterShown && styles.hidden}>
        <SaveButton
          label="Save"
          isDisabled={errors.end !== undefined}
          isSaving={form.isSaving}
          hasFailed={form.hasFailed}
          onPress={form.submitForm}
        />
      </BottomBar>
      {discardPrompt && <DiscardDialog {...discardPrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  cards: { gap: spacing.md },
});
