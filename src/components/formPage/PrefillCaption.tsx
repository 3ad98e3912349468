import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/metrics';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** In dp, at the default text size. */
const FULL_TEXT_WIDTH = 360;

interface Props {
  onEditPeriod: () => void;
}

export default function PrefillCaption({ onEditPeriod }: Props): ReactElement {
  const { width, fontScale } = useLayout();
  const isNarrow = width / fontScale < FULL_TEXT_WIDTH;
  return (
    <Touchable aria-label="Edit in OP" onPress={onEditPeriod} style={styles.caption}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Header comes from the {isNarrow ? 'OP' : 'operational period'} ·{' '}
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
