import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { useSwitchPeriod } from '../../../components/period/useSwitchPeriod';
import { Divider, ListRow, Sheet } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriods } from '../../../redux/incidents/selectors';
import { formatPeriodRange } from '../../../domain/incident/periods';

interface Props {
  incident: IncidentSummary;
  onClose: () => void;
}

/** Lists the latest period first. */
export default function PeriodSwitcherSheet({ incident, onClose }: Props): ReactElement {
  const periods = useAppSelector(state => selectPeriods(state, incident.id));
  const switchToPeriod = useSwitchPeriod(onClose);
  return (
    <Sheet title="Operational periods" onClose={onClose}>
      <View>
        {[...periods].reverse().map((period, rowIndex) => {
          const isCurrent = period.id === incident.currentPeriodId;
          return (
            <Fragment key={period.id}>
              {rowIndex > 0 && <Divider />}
              <ListRow
                title={[`OP ${period.index}`, period.completedBy].filter(Boolean).join(' · ')}
                titleColor={isCurrent ? 'accent' : 'text'}
                subtitle={formatPeriodRange(period)}
                trailing={isCurrent && <Icon name="check" color="accent" strokeWidth={2.6} />}
                isSelected={isCurrent}
                onPress={isCurrent ? onClose : () => switchToPeriod(period)}
              />
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}
