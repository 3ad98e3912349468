import type { ReactElement } from 'react';
import { describeUnreadableParts } from '../../export/incidentPackage';
import { Banner } from '../ui';

interface Props {
  unreadableParts: string[];
}

/** Names what a file lacks. Renders nothing for a complete one. */
export default function UnreadablePartsBanner({ unreadableParts }: Props): ReactElement | null {
  const message = describeUnreadableParts({ unreadableParts });
  return message ? (
    <Banner tone="danger" icon="alert" title="This file is not complete" message={message} />
  ) : null;
}
