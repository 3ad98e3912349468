import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import { spacing } from '../../../../theme/metrics';

interface Props {
  title: string;
  prompt: string | undefined;
}

export default function SectionTitle({ title, prompt }: Props): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {prompt !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.prompt}>
          {prompt}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.xs },
});
