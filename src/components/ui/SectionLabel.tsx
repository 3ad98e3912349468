import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';

interface Props {
  children: string;
}

export default function SectionLabel({ children }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
});
