import type { ReactElement } from 'react';
import Badge from '../../../../components/ui/Badge';

interface Props {
  crewCount: number | null;
}

export default function CrewBadge({ crewCount }: Props): ReactElement {
  return crewCount ? (
    <Badge tone="accent" label={`Crew ${crewCount}`} />
  ) : (
    <Badge tone="warning" label="No crew size" />
  );
}
