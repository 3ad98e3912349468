import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/icons/iconPaths';
import { AppText, IconTile } from '../../../components/ui';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  children: string;
}

export default function Statement({ icon, tone, title, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="paragraph" color="textSecondary">
          {children}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
