import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, LoadingState } from '../ui';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The content of a sheet until `useIncidentPackage` has the package. */
export default function PackageLoadState({ hasFailed, onRetry }: Props): ReactElement {
  return hasFailed ? (
    <>
      <Banner tone="danger" icon="alert" title="Could not read the saved entries" />
      <Button label="Try again" icon="repeat" onPress={onRetry} />
    </>
  ) : (
    <View style={styles.loading}>
      <LoadingState label="Reading the incident" />
    </View>
  );
}

const styles = StyleSheet.create({
  // About the height of the loaded sheet, so that it barely moves when the contents arrive.
  loading: { height: 260 },
});
