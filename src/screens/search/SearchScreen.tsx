import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import EditPeriodSheet from '../../components/period/EditPeriodSheet';
import StatusStrip from '../../components/status/StatusStrip';
import { Screen, ScreenBanner } from '../../components/ui';
import { parseQuery } from '../../domain/search/query';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncidentSummaries } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import NoResults from './components/NoResults';
import ResultList from './components/ResultList';
import ScopeChips from './components/ScopeChips';
import SearchBar from './components/SearchBar';
import { findResultSections } from './resultSections';
import { useEntryDocuments } from './useEntryDocuments';
import { useOpenResult } from './useOpenResult';

export default function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { incidentId } = route.params;
  const incidents = useAppSelector(selectIncidentSummaries);
  const incident = incidents.find(({ id }) => id === incidentId) ?? incidents[0];
  const keyboardInset = useKeyboardInset();
  const { isLandscapePhone } = useLayout();
  const [query, setQuery] = useState('');
  const [isAllIncidents, setIsAllIncidents] = useState(incidentId === undefined);
  const [editedPeriodId, setEditedPeriodId] = useState<string | null>(null);
  const scopeId = incident && !isAllIncidents ? incident.id : null;
  const { status, documents, reloadIndex } = useEntryDocuments(scopeId);

  // The input shows a keystroke first; the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const sections = useMemo(() => {
    const scopedIncidents = incidents.filter(({ id }) => scopeId === null || id === scopeId);
    return findResultSections(documents, terms, scopedIncidents);
  }, [documents, terms, incidents, scopeId]);
  const openResult = useOpenResult(terms, incident?.currentPeriodId, setEditedPeriodId);

  const statusStrip = incidentId !== undefined && (
    <StatusStrip incidentId={incidentId} isInline={isLandscapePhone} />
  );

  function closePeriodSheet(): void {
    setEditedPeriodId(null);
    reloadIndex();
  }

  return (
    <Screen>
      <SearchBar query={query} onQueryChange={setQuery} onBack={navigation.goBack}>
        {isLandscapePhone && statusStrip}
      </SearchBar>
      {!isLandscapePhone && statusStrip}
      {incident && (
        <ScopeChips
          incidentName={incident.name}
          isAllIncidents={isAllIncidents}
          onChange={setIsAllIncidents}
        />
      )}
      {status === 'failed' && (
        <ScreenBanner
          tone="danger"
          icon="alert"
          title="Could not search your entries"
          message="Only incidents, form fields and tasks are shown."
          action={{ label: 'Try again', onPress: reloadIndex }}
        />
      )}
      {status === 'loading' && sections.length > 0 && (
        <ScreenBanner tone="accent" icon="search" title="Searching your entries…" />
      )}
      <View style={[commonStyles.fill, { paddingBottom: keyboardInset }]}>
        {sections.length > 0 ? (
          // The key returns the list to its top, with its groups collapsed, for each new search.
          <ResultList
            key={[scopeId, ...terms].join(' ')}
            sections={sections}
            terms={terms}
            showsIncident={isAllIncidents}
            defaultPeriod={incident?.currentPeriod}
            onOpen={openResult}
          />
        ) : (
          <NoResults
            hasQuery={terms.length > 0}
            indexStatus={status}
            canWidenScope={scopeId !== null}
          />
        )}
      </View>
      {editedPeriodId && <EditPeriodSheet periodId={editedPeriodId} onClose={closePeriodSheet} />}
    </Screen>
  );
}
