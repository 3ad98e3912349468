import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect } from '../../domain/geometry';
import PageBox from './PageBox';
import { LAYOUT_SCALE } from './pageLayout';

interface Props {
  rect: Rect;
  color: string;
  testID: string;
}

export default function PageOutline({ rect, color, testID }: Props): ReactElement {
  return (
    <PageBox rect={rect} testID={testID} style={[styles.outline, { borderColor: color }]}>
      <View style={[styles.tint, { backgroundColor: color }]} />
    </PageBox>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: LAYOUT_SCALE * 1.1 },
  tint: { flex: 1, opacity: 0.1 },
});
