import { Fragment, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Icon from '../../../../../components/icons/Icon';
import { Banner, Button, Card, Divider, IconTile, ListRow } from '../../../../../components/ui';
import {
  getLatestPeriodId,
  getPeriod,
  type IncidentData,
} from '../../../../../domain/records/incidentData';
import { getMissingUnits } from '../../../../../domain/rollCall/missingMembers';
import { getParClock } from '../../../../../domain/rollCall/parClock';
import { getPeriodRounds, type Round } from '../../../../../domain/rollCall/rounds';
import {
  getAnsweredText,
  getCalledText,
  getResultText,
  getRoundTitle,
  getUnaccountedText,
} from '../../../../../domain/rollCall/roundText';
import { getUnits } from '../../../../../domain/roster/units';
import { commonStyles } from '../../../../../theme/commonStyles';
import { spacing } from '../../../../../theme/metrics';
import { getResultAppearance } from '../../statusAppearance';
import MissingUnitsCard from '../MissingUnitsCard';
import RoundHeading from '../RoundHeading';
import ClockCard from './ClockCard';
import RoundSheet from './RoundSheet';
import StartRoundBar from './StartRoundBar';
import UnitsCard from './UnitsCard';

const ROUNDS_PER_PAGE = 20;

interface Props {
  periodId: string;
  data: IncidentData;
  onCorrectRound: (roundId: string) => void;
}

/** The roll call between rounds. Until there is a unit, adding one comes before the clock. */
export default function Overview({ periodId, data, onCorrectRound }: Props): ReactElement {
  const [shownRound, setShownRound] = useState<Round | null>(null);
  const hasUnits = getUnits(data).length > 0;
  const missingUnits = getMissingUnits(data);
  const [latestRound, ...earlierRounds] = getPeriodRounds(data, periodId).reverse();
  // A later period's interval would override one set here.
  const clockCard = periodId === getLatestPeriodId(data) && (
    <ClockCard periodId={periodId} clock={getParClock(data)} />
  );

  return (
    <>
      <ScrollView
        contentContainerStyle={[commonStyles.column, commonStyles.screenRow, styles.content]}
      >
        <MissingUnitsCard
          incidentId={getPeriod(data, periodId).incidentId}
          periodId={periodId}
          units={missingUnits}
        />
        {latestRound && (
          <LatestRoundCard
            round={latestRound}
            hasMissingUnits={missingUnits.length > 0}
            onOpen={setShownRound}
          />
        )}
        {hasUnits && clockCard}
        <UnitsCard periodId={periodId} data={data} />
        {!hasUnits && clockCard}
        {earlierRounds.length > 0 && (
          <EarlierRoundsCard rounds={earlierRounds} onOpen={setShownRound} />
        )}
      </ScrollView>
      <StartRoundBar periodId={periodId} data={data} />
      {shownRound && (
        <RoundSheet
          round={shownRound}
          onCorrect={() => onCorrectRound(shownRound.id)}
          onClose={() => setShownRound(null)}
        />
      )}
    </>
  );
}

interface LatestRoundProps {
  round: Round;
  hasMissingUnits: boolean;
  onOpen: (round: Round) => void;
}

function LatestRoundCard({ round, hasMissingUnits, onOpen }: LatestRoundProps): ReactElement {
  const isResolved =
    round.status !== 'accounted' &&
    round.members.length > 0 &&
    !hasMissingUnits &&
    round.members.every(member => member.status !== 'unconfirmed');
  return (
    <Card>
      <RoundHeading round={round} />
      <Banner
        {...getResultAppearance(isResolved ? 'accounted' : round.status)}
        title={isResolved ? 'Accounted for since this round' : getResultText(round)}
        message={getUnaccountedText(round) || getAnsweredText(round)}
        onPress={() => onOpen(round)}
      />
    </Card>
  );
}

interface EarlierRoundsProps {
  rounds: Round[];
  onOpen: (round: Round) => void;
}

function EarlierRoundsCard({ rounds, onOpen }: EarlierRoundsProps): ReactElement {
  const [shownCount, setShownCount] = useState(ROUNDS_PER_PAGE);
  return (
    <Card title="Earlier rounds">
      <View>
        {rounds.slice(0, shownCount).map((round, index) => (
          <Fragment key={round.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={getRoundTitle(round)}
              subtitle={`${getCalledText(round)} · ${getResultText(round)}`}
              leading={<IconTile {...getResultAppearance(round.status)} />}
              trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
              onPress={() => onOpen(round)}
            />
          </Fragment>
        ))}
      </View>
      {rounds.length > shownCount && (
        <Button
          label="Show more"
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + ROUNDS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
