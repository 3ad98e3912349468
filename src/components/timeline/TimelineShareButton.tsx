import { useState, type ReactElement } from 'react';
import TimelineShareSheet from '../share/TimelineShareSheet';
import { Button, IconButton } from '../ui';

interface Props {
  incidentId: string;
  /** Otherwise the button is an icon, for a top bar. */
  hasLabel?: boolean;
}

export default function TimelineShareButton({ incidentId, hasLabel }: Props): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const buttonProps = { label: 'Share', icon: 'share', onPress: () => setIsSharing(true) } as const;
  return (
    <>
      {hasLabel ? (
        <Button {...buttonProps} variant="card" isCompact />
      ) : (
        <IconButton {...buttonProps} />
      )}
      {isSharing && (
        <TimelineShareSheet incidentId={incidentId} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
