import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, IconTile, Sheet } from '../../../../../components/ui';
import type { Round } from '../../../../../domain/rollCall/rounds';
import {
  getHeadCountText,
  getMemberStatusText,
  getResultText,
  getRoundTimesText,
  getRoundTitle,
} from '../../../../../domain/rollCall/roundText';
import { formatLocation } from '../../../../../domain/roster/assignments';
import { commonStyles } from '../../../../../theme/commonStyles';
import { spacing } from '../../../../../theme/metrics';
import { getResultAppearance, STATUS_ICONS } from '../../statusAppearance';

interface Props {
  round: Round;
  onCorrect: () => void;
  onClose: () => void;
}

export default function RoundSheet({ round, onCorrect, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={getRoundTitle(round)}
      footer={
        <Button label="Correct this round" icon="pencil" variant="secondary" onPress={onCorrect} />
      }
      onClose={onClose}
    >
      <Banner
        {...getResultAppearance(round.status)}
        title={getResultText(round)}
        message={getRoundTimesText(round)}
      />
      {round.members.map(member => {
        const { tone } = getResultAppearance(member.status);
        return (
          <View key={member.unitId} accessible style={styles.row}>
            <IconTile icon={STATUS_ICONS[member.status]} tone={tone} />
            <View style={commonStyles.fill}>
              <AppText variant="bodyStrong">
                {[member.name, formatLocation(member)].filter(Boolean).join(' · ')}
              </AppText>
              <AppText variant="caption" color={tone}>
                {`${getMemberStatusText(member)} · ${getHeadCountText(member)}`}
              </AppText>
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
