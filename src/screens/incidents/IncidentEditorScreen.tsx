import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PeriodFields from '../../components/period/PeriodFields';
import RestoredDraftBanner from '../../components/RestoredDraftBanner';
import StatusButton from '../../components/status/StatusButton';
import { MaydayButton } from '../../components/status/StripButtons';
import { useHasStatusItem } from '../../components/status/useStatusItems';
import {
  BottomBar,
  Card,
  DiscardDialog,
  FormScrollView,
  SaveButton,
  Screen,
  TopBar,
} from '../../components/ui';
import { getOverlapWarning } from '../../domain/incident/periods';
import { isUrgentAlert } from '../../domain/status/statusItems';
import { useIsFooterShown } from '../../hooks/useKeyboardInset';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident, selectPeriods } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import IncidentFields from './components/IncidentFields';
import { useIncidentForm } from './useIncidentForm';

/** To edit an incident, its periods must be in the store; Incident Detail loads them. */
export default function IncidentEditorScreen(props: ScreenProps<'IncidentEditor'>): ReactElement {
  const { navigation, route } = props;
  const { incidentId } = route.params;
  const isNew = incidentId === undefined;
  const incident = useAppSelector(state => (isNew ? undefined : selectIncident(state, incidentId)));
  const periods = useAppSelector(state => incident && selectPeriods(state, incident.id));
  const periodIndex = incident?.currentPeriod.index ?? 1;
  const form = useIncidentForm(incident);
  const { draft, errors, inputRefs, savedIncidentId } = form;
  const isFooterShown = useIsFooterShown();
  const hasUrgentAlert = useHasStatusItem(incidentId ?? '', isUrgentAlert);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Intercepts Close, Back and the back swipe.
  usePreventRemove(form.hasStoredDraft && savedIncidentId === null, ({ data }) =>
    setBlockedAction(data.action),
  );

  // Leaving waits for the render after the save, in which removal is no longer prevented.
  useEffect(() => {
    if (savedIncidentId !== null) {
      navigation.popTo('IncidentDetail', { incidentId: savedIncidentId });
    }
  }, [navigation, savedIncidentId]);

  return (
    <Screen>
      <TopBar
        title={isNew ? 'New incident' : 'Edit incident'}
        subtitle={isNew ? 'Only the name is required' : `Name, number and OP ${periodIndex}`}
        titleReplacement={
          !isNew &&
          hasUrgentAlert && <StatusButton incidentId={incidentId} filter={isUrgentAlert} />
        }
        backKind="close"
        onBack={navigation.goBack}
      >
        {!isNew && <MaydayButton incidentId={incidentId} />}
      </TopBar>
      <FormScrollView contentStyle={[commonStyles.column, commonStyles.screenRow, styles.cards]}>
        <RestoredDraftBanner hasStoredDraft={form.hasStoredDraft} onClear={form.clearDraft} />
        <Card title="Incident">
          <IncidentFields
            draft={draft}
            errors={errors}
            onChange={form.updateDraft}
            focusesName={isNew}
            nameRef={inputRefs.name}
            numberRef={inputRefs.number}
          />
        </Card>
        <Card title={`Operational period ${periodIndex}`}>
          <PeriodFields
            draft={draft}
            onChange={form.updateDraft}
            overlapWarning={periods && getOverlapWarning(draft, periodIndex, periods)}
            initialLinkedMinutes={form.linkedMinutes}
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
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => {
            form.clearDraft();
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  cards: { gap: spacing.md },
});
