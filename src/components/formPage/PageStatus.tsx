import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAPER_COLORS } from '../../domain/paper';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import LoadingState from '../ui/LoadingState';
import type { DocumentStatus } from './usePageDocuments';

interface Props {
  status: DocumentStatus;
  onRetry: () => void;
  onOpenList?: () => void;
}

/** Covers the viewport while its page is loading or has failed to load. */
export default function PageStatus({ status, onRetry, onOpenList }: Props): ReactElement | null {
  if (status === 'loaded') {
    return null;
  }

  if (status === 'loading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.loading]}>
        <LoadingState label="Loading page" color={PAPER_COLORS.heading} />
      </View>
    );
  }

  return (
    <View role="alert" style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="alert"
        tone="warning"
        title="Could not show this page"
        message={
          onOpenList
            ? 'Nothing is lost. You can keep working in the list.'
            : 'You can still share the form and open it in another app.'
        }
      >
        <Button label="Try again" onPress={onRetry} />
        {onOpenList && <Button label="Open the list" variant="tinted" onPress={onOpenList} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { pointerEvents: 'none' },
});
