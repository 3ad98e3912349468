import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props {
  children: ReactNode;
}

export default function RollCallScrollView({ children }: Props): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[commonStyles.column, commonStyles.screenRow, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
