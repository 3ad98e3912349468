import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../../components/ui';
import { MIN_QUERY_LENGTH } from '../../../domain/search/query';
import type { IndexStatus } from '../useEntryDocuments';

interface Props {
  hasQuery: boolean;
  indexStatus: IndexStatus;
  canWidenScope: boolean;
}

/** Shows "No matches" only once `indexStatus` is `loaded`. */
export default function NoResults(props: Props): ReactElement | null {
  const { hasQuery, indexStatus, canWidenScope } = props;
  if (!hasQuery) {
    return (
      <EmptyState
        icon="search"
        title={`Type at least ${MIN_QUERY_LENGTH} characters`}
        message="Find anything you entered, a worksheet field or a checklist task."
      />
    );
  }
  if (indexStatus === 'loading') {
    return <LoadingState label="Searching" />;
  }
  if (indexStatus === 'failed') {
    return null;
  }
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matches"
      message={`Check the spelling, or try ${canWidenScope ? '“All incidents”' : 'fewer words'}.`}
    />
  );
}
