import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import Card from '../../../../components/ui/Card';
import Divider from '../../../../components/ui/Divider';
import IconTile from '../../../../components/ui/IconTile';
import ListRow from '../../../../components/ui/ListRow';
import type { Round } from '../../../../domain/rollCall/rounds';
import { getCalledText, getResultText, getRoundTitle } from '../../../../domain/rollCall/roundText';
import { getResultAppearance } from '../statusAppearance';

interface Props {
  rounds: Round[];
  onOpen: (round: Round) => void;
}

export default function EarlierRoundsCard({ rounds, onOpen }: Props): ReactElement {
  return (
    <Card title="Earlier rounds">
      <View>
        {rounds.map((round, index) => (
          <Fragment key={round.roundNumber}>
            {index > 0 && <Divider />}
            <ListRow
              title={getRoundTitle(round)}
              subtitle={`${getCalledText(round)} · ${getResultText(round)}`}
              leading={<IconTile {...getResultAppearance(round)} />}
              trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
              onPress={() => onOpen(round)}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
