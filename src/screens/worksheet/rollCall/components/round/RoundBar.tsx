import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomBar, Button, ConfirmDialog } from '../../../../../components/ui';
import type { MissingUnit } from '../../../../../domain/incident/incident';
import { getMissingHeadline } from '../../../../../domain/rollCall/missingMembers';
import type { Round } from '../../../../../domain/rollCall/rounds';
import {
  getAnsweredText,
  getResultText,
  getRoundHeadline,
  getUnaccountedText,
} from '../../../../../domain/rollCall/roundText';
import { useAnnouncement } from '../../../../../hooks/useAnnouncement';
import { commonStyles } from '../../../../../theme/commonStyles';
import { MAX_BAR_FONT_SCALE } from '../../../../../theme/typography';

/** A change in the bar's height would move a list that is scrolled to its end. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface Props {
  round: Round;
  missingUnits: readonly MissingUnit[];
  onFinish: () => void;
}

export default function RoundBar({ round, missingUnits, onFinish }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isDone = round.isFinished || round.status === 'accounted';
  const isAnyoneMissing = missingUnits.length > 0;
  const headline = isAnyoneMissing ? getMissingHeadline(missingUnits) : getRoundHeadline(round);
  const statusColor = round.status === 'accounted' ? 'success' : 'warning';
  useAnnouncement(`${headline}, ${getAnsweredText(round)}`);
  return (
    <BottomBar style={styles.bar}>
      <View accessible role="status" style={commonStyles.fill}>
        <AppText
          variant="title"
          color={isAnyoneMissing ? 'danger' : statusColor}
          {...SINGLE_LINE_PROPS}
        >
          {headline}
        </AppText>
        <AppText color="textSecondary" {...SINGLE_LINE_PROPS}>
          {getAnsweredText(round)}
        </AppText>
      </View>
      <Button
        label={isDone ? 'Done' : 'Finish'}
        variant={isDone ? 'primary' : 'secondary'}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={isDone || round.members.length === 0 ? onFinish : () => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Finish with ${getResultText(round)}?`}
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
