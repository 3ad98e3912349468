import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import Badge from '../../../../components/ui/Badge';
import Divider from '../../../../components/ui/Divider';
import ListRow from '../../../../components/ui/ListRow';
import type { RollCallUnit } from '../../../../domain/rollCall/units';
import { useAppSelector } from '../../../../redux/hooks';
import { selectRollCallUnits } from '../../../../redux/rollCall/selectors';
import CrewBadge from './CrewBadge';
import UnitSheet from './UnitSheet';

interface Props {
  periodId: string;
}

export default function UnitList({ periodId }: Props): ReactElement {
  const units = useAppSelector(state => selectRollCallUnits(state, periodId));
  const [editedUnit, setEditedUnit] = useState<RollCallUnit | null>(null);
  return (
    <View>
      {units.map((unit, index) => (
        <Fragment key={unit.unitNumber}>
          {index > 0 && <Divider />}
          <ListRow
            title={unit.name}
            titleColor={unit.isReleased ? 'textSecondary' : 'text'}
            subtitle={[unit.assignment, unit.leader].filter(Boolean).join(' · ') || undefined}
            trailing={
              <>
                {unit.isReleased ? (
                  <Badge label="Released" />
                ) : (
                  <CrewBadge crewCount={unit.crewCount} />
                )}
                <Icon name="pencil" size={18} color="textSecondary" />
              </>
            }
            onPress={() => setEditedUnit(unit)}
          />
        </Fragment>
      ))}
      {editedUnit && (
        <UnitSheet periodId={periodId} unit={editedUnit} onClose={() => setEditedUnit(null)} />
      )}
    </View>
  );
}
