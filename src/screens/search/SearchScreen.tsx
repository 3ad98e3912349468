import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import EditPeriodSheet from '../../components/period/EditPeriodSheet';
import Screen from '../../components/ui/Screen';
import ScreenBanner from '../../components/ui/ScreenBanner';
import { parseQuery } from '../../domain/search/query';
import type { SearchDocument } from '../../domain/search/searchDocument';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident, selectLastEditedIncidentId } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import NoResults from './NoResults';
import { openFormTarget } from './openFormTarget';
import ResultList from './ResultList';
import { findResultSections } from './resultSections';
import ScopeChips from './ScopeChips';
import SearchBar from './SearchBar';
import { useEntryDocuments } from './useEntryDocuments';

export default function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const incident = useAppSelector(state => {
    const incidentId = route.params.incidentId ?? selectLastEditedIncidentId(state);
    return incidentId === undefined ? undefined : selectIncident(state, incidentId);
  });
  const keyboardInset = useKeyboardInset();
  const [query, setQuery] = useState('');
  const [isAllIncidents, setIsAllIncidents] = useState(false);
  const [editedPeriodId, setEditedPeriodId] = useState<string | null>(null);
  const scopeId = incident && !isAllIncidents ? incident.id : null;
  const { status, documents, reloadIndex } = useEntryDocuments(scopeId);

  // The input shows a keystroke first; the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const sections = useMemo(() => findResultSections(documents, terms), [documents, terms]);

  const currentPeriodId = incident?.currentPeriodId;
  const openDocument = useCallback(
    ({ target, period }: SearchDocument) => {
      Keyboard.dismiss();
      if (target) {
        openFormTarget(navigation, target, period?.id ?? currentPeriodId, terms);
      } else if (period) {
        setEditedPeriodId(period.id);
      }
    },
    [navigation, currentPeriodId, terms],
  );

  function closePeriodSheet(): void {
    setEditedPeriodId(null);
    reloadIndex();
  }

  return (
    <Screen>
      <SearchBar query={query} onQueryChange={setQuery} onBack={navigation.goBack} />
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
          message="Only form fields and tasks are shown."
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
            onOpen={openDocument}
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
