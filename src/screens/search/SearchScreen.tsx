import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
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
import { openResult } from './openResult';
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
  const scopeId = incident && !isAllIncidents ? incident.id : null;
  const { status, documents, retryLoad } = useEntryDocuments(scopeId);

  // The input shows a keystroke first; the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const sections = useMemo(() => findResultSections(documents, terms), [documents, terms]);

  const currentPeriodId = incident?.currentPeriodId;
  const openDocument = useCallback(
    (document: SearchDocument) => {
      Keyboard.dismiss();
      openResult(navigation, document, currentPeriodId);
    },
    [navigation, currentPeriodId],
  );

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
          action={{ label: 'Try again', onPress: retryLoad }}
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
    </Screen>
  );
}
