import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import Divider from '../../../../components/ui/Divider';
import { spacing } from '../../../../theme/metrics';

interface Props {
  title: string;
}

export default function MatrixRowTitle({ title }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Divider />
      <AppText role="heading" variant="subheading" color="accent">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'space-between', paddingTop: spacing.sm },
});
