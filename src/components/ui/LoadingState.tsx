import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** The accessible name, such as "Loading incidents". */
  label: string;
}

export default function LoadingState({ label }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size="large"
      color={colors.accent}
      style={commonStyles.fill}
    />
  );
}
