import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui';
import type { Round } from '../../../../domain/rollCall/rounds';
import { getAgeText, getCalledText, getRoundTitle } from '../../../../domain/rollCall/roundText';
import { useNow } from '../../../../hooks/useNow';

/** A round is called at any second, so a tick on the minute would show its age up to 59 s late. */
const TICK_INTERVAL_MS = 5000;

interface Props {
  round: Round;
}

/** Shows the round's age, so that an old round is not taken for a current one. */
export default function RoundHeading({ round }: Props): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  return (
    <View>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {getRoundTitle(round)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {[getCalledText(round), getAgeText(round, nowMs)].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
