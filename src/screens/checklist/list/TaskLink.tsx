import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import type { IconName } from '../../../components/icons/iconPaths';
import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/metrics';

interface Props {
  icon: IconName;
  label: string;
  /** Tells a screen reader which task the link belongs to. */
  taskText: string;
  onPress: () => void;
}

export default function TaskLink({ icon, label, taskText, onPress }: Props): ReactElement {
  return (
    <Touchable accessibilityHint={taskText} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} color="accent" />
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
