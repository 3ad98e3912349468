import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

interface Props {
  onEditPeriod: () => void;
}

export default function PrefillCaption({ onEditPeriod }: Props): ReactElement {
  return (
    <Touchable aria-label="Edit in OP" onPress={onEditPeriod} style={styles.caption}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Header comes from the operational period ·{' '}
        <AppText variant="caption" color="accent">
          Edit&nbsp;in&nbsp;OP
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  text: { textAlign: 'center' },
});
