import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../../components/icons/Icon';
import { AppText, Touchable } from '../../../../../components/ui';
import type { RoundMember } from '../../../../../domain/rollCall/rounds';
import { getHeadCountText, getMemberStatusText } from '../../../../../domain/rollCall/roundText';
import { useLayout } from '../../../../../hooks/useLayout';
import { commonStyles } from '../../../../../theme/commonStyles';
import { radius, spacing } from '../../../../../theme/metrics';
import { STATUS_ICONS, STATUS_TEXT_COLORS, useStatusStyles } from '../../statusAppearance';
import CountStepper from './CountStepper';

/** The stepper wraps to its own line when the name would be narrower than this. */
const MIN_NAME_WIDTH = 130;

export interface MemberSummary extends Pick<
  RoundMember,
  'name' | 'wasShort' | 'status' | 'expectedCount' | 'countedCount'
> {
  detail: string;
}

interface Props {
  member: MemberSummary;
  onPress: () => void;
  onCountChange: (countedCount: number) => void;
}

/** The height depends only on the name and assignment, never on the status or the count. */
export default function MemberRow({ member, onPress, onCountChange }: Props): ReactElement {
  const statusStyles = useStatusStyles();
  const { fontScale } = useLayout();
  const { name, detail, wasShort, status } = member;
  const color = STATUS_TEXT_COLORS[status];
  const nameColor = wasShort ? 'danger' : 'text';
  const isFilled = status === 'short';
  const statusText = getMemberStatusText(member);

  return (
    <View style={[styles.row, statusStyles[status]]}>
      <Touchable
        aria-label={[
          name,
          statusText,
          getHeadCountText(member),
          detail,
          wasShort && 'short at an earlier PAR',
        ]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={
          status === 'unanswered' ? 'Confirms the full crew' : 'Changes the answer'
        }
        onPress={onPress}
        style={[styles.target, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        <View style={styles.names}>
          <AppText
            variant="title"
            color={isFilled ? color : nameColor}
            numberOfLines={5}
            style={styles.name}
          >
            {name}
          </AppText>
          {detail !== '' && (
            <AppText
              variant="caption"
              color={isFilled ? color : 'textSecondary'}
              numberOfLines={1}
              style={styles.name}
            >
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.status}>
          <Icon name={STATUS_ICONS[status]} size={18} color={color} strokeWidth={2.4} />
          <AppText variant="subheading" color={color} numberOfLines={1} style={commonStyles.fill}>
            {statusText}
          </AppText>
        </View>
      </Touchable>
      <CountStepper member={member} onChange={onCountChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: radius.button,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
