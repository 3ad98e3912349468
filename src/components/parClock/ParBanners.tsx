import type { ReactElement } from 'react';
import OutcomeBanner from './OutcomeBanner';
import ParClockBanner from './ParClockBanner';

interface Props {
  incidentId: string;
}

export default function ParBanners({ incidentId }: Props): ReactElement {
  return (
    <>
      <OutcomeBanner incidentId={incidentId} />
      <ParClockBanner incidentId={incidentId} />
    </>
  );
}
