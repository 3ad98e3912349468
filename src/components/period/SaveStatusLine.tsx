import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import BarCaption from '../ui/BarCaption';
import SaveStatusLabel from './SaveStatusLabel';

interface Props {
  /** Truncated when space runs out, so the period and the save status stay visible. */
  context: string;
  periodIndex: number;
}

export default function SaveStatusLine({ context, periodIndex }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <BarCaption isShrinkable>{context}</BarCaption>
      <BarCaption>{`· OP ${periodIndex} ·`}</BarCaption>
      <SaveStatusLabel />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: 3 },
});
