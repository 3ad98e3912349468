import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import Icon from '../icons/Icon';
import AppText from './AppText';

interface Props {
  message: string;
  tone?: 'danger' | 'warning';
}

export default function FieldMessage({ message, tone = 'danger' }: Props): ReactElement {
  // The alert role alone makes neither VoiceOver nor TalkBack speak.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert" size={18} color={tone} />
      <AppText color={tone} style={commonStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
