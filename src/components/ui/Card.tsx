import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getCardStyle } from '../../theme/cardStyle';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';

interface Props {
  title?: string;
  /** Shown beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function Card({ title, trailing, children, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={commonStyles.fill}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { ...getCardStyle(theme), gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
