import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import BottomBar from '../../../../components/ui/BottomBar';
import Button from '../../../../components/ui/Button';
import ConfirmDialog from '../../../../components/ui/ConfirmDialog';
import { getRoundResultText, type UnitStatus } from '../../../../domain/rollCall/roundTally';
import type { Round } from '../../../../domain/rollCall/rounds';
import {
  getAnsweredText,
  getRoundHeadline,
  getUnaccountedText,
} from '../../../../domain/rollCall/roundText';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { commonStyles } from '../../../../theme/commonStyles';
import type { ColorName } from '../../../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';

const HEADLINE_COLORS: Record<UnitStatus, ColorName> = {
  accounted: 'success',
  short: 'danger',
  silent: 'warning',
  unconfirmed: 'warning',
};

/** A change in the bar's height would move a list that is scrolled to its end. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface Props {
  round: Round;
  onFinish: () => void;
}

export default function RoundBar({ round, onFinish }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { isAllAccountedFor } = round.tally;
  useAnnouncement(`${getRoundHeadline(round)}, ${getAnsweredText(round)}`);
  return (
    <BottomBar style={styles.bar}>
      <View accessible role="status" style={commonStyles.fill}>
        <AppText variant="title" color={HEADLINE_COLORS[round.status]} {...SINGLE_LINE_PROPS}>
          {getRoundHeadline(round)}
        </AppText>
        <AppText color="textSecondary" {...SINGLE_LINE_PROPS}>
          {getAnsweredText(round)}
        </AppText>
      </View>
      <Button
        label={isAllAccountedFor ? 'Done' : 'Finish'}
        variant={isAllAccountedFor ? 'primary' : 'secondary'}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={
          isAllAccountedFor || round.units.length === 0 ? onFinish : () => setIsConfirming(true)
        }
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Finish with ${getRoundResultText(round.tally)}?`}
          message={getUnaccountedText(round)}
          cancelLabel="Keep calling"
          confirmLabel="Finish PAR"
          onConfirm={onFinish}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  button: { minWidth: '32%' },
});
