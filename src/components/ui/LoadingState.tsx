import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** The accessible name, such as "Loading incidents". */
  label: string;
  color?: string;
}

export default function LoadingState({ label, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={commonStyles.fill}>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={color ?? colors.accent}
        style={commonStyles.fill}
      />
    </View>
  );
}
