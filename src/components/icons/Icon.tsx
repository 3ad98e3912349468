import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { iconPaths, type IconName } from './iconPaths';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

function Icon(props: Props): ReactElement {
  const { name, size = 22, color = 'text', strokeWidth = 1.9 } = props;
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
