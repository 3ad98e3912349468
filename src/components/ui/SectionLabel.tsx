import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';

interface Props {
  children: string;
  /** A few words at the end of the line. */
  hint?: string;
}

export default function SectionLabel({ children, hint }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    flexShrink: 1,
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1 },
});
