import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Highlight from '../../../../components/ui/Highlight';
import { radius, spacing } from '../../../../theme/metrics';
import { ITEM_PADDING } from '../model/listLayout';

export default function FieldHighlight(): ReactElement {
  return (
    <View style={styles.area}>
      <Highlight borderRadius={radius.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: -ITEM_PADDING,
    bottom: -ITEM_PADDING,
    left: -spacing.sm,
    right: -spacing.sm,
  },
});
