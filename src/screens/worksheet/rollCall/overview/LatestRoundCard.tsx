import type { ReactElement } from 'react';
import Banner from '../../../../components/ui/Banner';
import Card from '../../../../components/ui/Card';
import type { Round } from '../../../../domain/rollCall/rounds';
import {
  getAnsweredText,
  getResultText,
  getUnaccountedText,
} from '../../../../domain/rollCall/roundText';
import RoundHeading from '../RoundHeading';
import { getResultAppearance } from '../statusAppearance';

interface Props {
  round: Round;
  onOpen: (round: Round) => void;
}

export default function LatestRoundCard({ round, onOpen }: Props): ReactElement {
  return (
    <Card>
      <RoundHeading round={round} />
      <Banner
        {...getResultAppearance(round)}
        title={getResultText(round)}
        message={getUnaccountedText(round) || getAnsweredText(round)}
        onPress={() => onOpen(round)}
      />
    </Card>
  );
}
