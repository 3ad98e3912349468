import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColorName, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';

const RADIUS_RATIO = 0.3;
const ICON_RATIO = 0.55;

interface Props {
  icon?: IconName;
  /** Up to four letters, shown in place of an icon. */
  text?: string;
  tone?: Tone;
  size?: number;
}

function IconTile({ icon, text, tone = 'accent', size = 40 }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const color = getToneColorName(tone);
  const borderRadius = size * RADIUS_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={color} />
      ) : (
        <AppText variant="badge" color={color} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
