import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../../components/icons/Icon';
import { Badge, Divider, ListRow } from '../../../../../components/ui';
import UnitSheet from '../../../../../components/units/UnitSheet';
import type { IncidentData } from '../../../../../domain/records/incidentData';
import { formatLocation } from '../../../../../domain/roster/assignments';
import { getUnits } from '../../../../../domain/roster/units';

interface Props {
  periodId: string;
  data: IncidentData;
}

export function CrewBadge({ crew }: { crew: number | string | null }): ReactElement {
  return crew ? (
    <Badge tone="accent" label={`Crew ${crew}`} />
  ) : (
    <Badge tone="warning" label="No crew size" />
  );
}

export default function UnitList({ periodId, data }: Props): ReactElement {
  const [editedUnitId, setEditedUnitId] = useState<string | null>(null);
  return (
    <View>
      {getUnits(data).map((unit, index) => (
        <Fragment key={unit.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={unit.name}
            titleColor={unit.isReleased ? 'textSecondary' : 'text'}
            subtitle={[formatLocation(unit), unit.leader].filter(Boolean).join(' · ') || undefined}
            trailing={
              <>
                {unit.isReleased ? <Badge label="Released" /> : <CrewBadge crew={unit.crewCount} />}
                <Icon name="pencil" size={18} color="textSecondary" />
              </>
            }
            onPress={() => setEditedUnitId(unit.id)}
          />
        </Fragment>
      ))}
      {editedUnitId && (
        <UnitSheet
          periodId={periodId}
          unitId={editedUnitId}
          onClose={() => setEditedUnitId(null)}
        />
      )}
    </View>
  );
}
