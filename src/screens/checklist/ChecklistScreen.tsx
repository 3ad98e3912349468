import { useMemo, useState, type ReactElement } from 'react';
import EarlierPeriodBanner from '../../components/period/EarlierPeriodBanner';
import FormTopBar from '../../components/period/FormTopBar';
import PeriodLoader from '../../components/period/PeriodLoader';
import ChecklistShareSheet from '../../components/share/ChecklistShareSheet';
import StatusStrip from '../../components/status/StatusStrip';
import { MaydayButton } from '../../components/status/StripButtons';
import { IconButton, Screen, Segments } from '../../components/ui';
import { isUrgentAlert } from '../../domain/status/statusItems';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { getChecklistTemplate } from '../../templates/catalog';
import ChecklistViews, { type ChecklistView } from './components/ChecklistViews';
import KeyboardHiddenView, { useIsShortAboveKeyboard } from './components/KeyboardHiddenView';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'form', label: 'Form' },
  { value: 'log', label: 'Log' },
] as const;

export default function ChecklistScreen({
  navigation,
  route,
}: ScreenProps<'Checklist'>): ReactElement {
  const { periodId, role, targetLogEntryId, targetsOfficer } = route.params;
  const runKey = useMemo(() => ({ periodId, role }), [periodId, role]);
  const [isSharing, setIsSharing] = useState(false);
  // The route's target applies only until the user selects a view.
  const [selectedView, setSelectedView] = useState<ChecklistView>();
  const view = selectedView ?? (targetLogEntryId || targetsOfficer ? 'log' : 'list');
  const { isLandscapePhone } = useLayout();
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId ?? '');
  const isStripHidden = useIsShortAboveKeyboard() && !isLandscapePhone;
  const viewTabs = (
    <Segments
      label="Checklist view"
      options={VIEW_OPTIONS}
      value={view}
      onChange={setSelectedView}
      isInline={isLandscapePhone}
    />
  );

  return (
    <Screen>
      <PeriodLoader periodId={periodId} onBack={navigation.goBack}>
        <FormTopBar
          periodId={periodId}
          title={getChecklistTemplate(role).shortTitle}
          alertFilter={isStripHidden ? isUrgentAlert : undefined}
          onBack={navigation.goBack}
        >
          {isLandscapePhone && viewTabs}
          {isLandscapePhone && (
            <StatusStrip incidentId={incidentId} isInline hasLogButton={false} />
          )}
          {isStripHidden ? (
            <MaydayButton incidentId={incidentId} />
          ) : (
            <IconButton icon="share" label="Share" onPress={() => setIsSharing(true)} />
          )}
        </FormTopBar>
        {!isLandscapePhone && (
          <KeyboardHiddenView>
            <StatusStrip incidentId={incidentId} />
          </KeyboardHiddenView>
        )}
        <KeyboardHiddenView isEnabled={view === 'log'}>
          {!isLandscapePhone && viewTabs}
          <EarlierPeriodBanner
            periodId={periodId}
            onOpenLatest={latestId => navigation.replace('Checklist', { periodId: latestId, role })}
          />
        </KeyboardHiddenView>
        <ChecklistViews
          runKey={runKey}
          view={view}
          target={selectedView ? undefined : route.params}
          onOpenList={() => setSelectedView('list')}
        />
        {isSharing && (
          <ChecklistShareSheet
            periodId={periodId}
            checklistRole={role}
            onClose={() => setIsSharing(false)}
          />
        )}
      </PeriodLoader>
    </Screen>
  );
}
