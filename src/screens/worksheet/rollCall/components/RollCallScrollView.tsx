import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';

interface Props {
  /** Lets a grid use the whole width of a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export default function RollCallScrollView({ isFullWidth, children }: Props): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[
        !isFullWidth && commonStyles.column,
        commonStyles.screenRow,
        styles.content,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
