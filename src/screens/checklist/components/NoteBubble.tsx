import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  text: string;
  isSuperseded?: boolean;
}

export default function NoteBubble({ text, isSuperseded }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText variant="paragraph" style={isSuperseded && styles.superseded}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
  superseded: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
