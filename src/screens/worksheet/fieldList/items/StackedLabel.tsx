import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FieldLabel from '../../../../components/ui/FieldLabel';
import { LABEL_MARGIN } from '../model/controlLayout';

interface Props {
  label: string;
}

/** Hidden from screen readers, because the name of the control beneath it includes the label. */
export default function StackedLabel({ label }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.label}>
      <FieldLabel>{label}</FieldLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: LABEL_MARGIN },
});
