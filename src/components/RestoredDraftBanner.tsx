import { useState, type ReactElement } from 'react';
import { Banner } from './ui';

interface Props {
  /** Read on mount: a draft that exists by then was restored. */
  hasStoredDraft: boolean;
  onClear: () => void;
}

/** Tells the user that a form opened with the input of an interrupted edit. */
export default function RestoredDraftBanner(props: Props): ReactElement | null {
  const [isShown, setIsShown] = useState(props.hasStoredDraft);

  function clearDraft(): void {
    setIsShown(false);
    props.onClear();
  }

  return isShown ? (
    <Banner
      tone="accent"
      icon="info"
      title="Unsaved entries restored"
      action={{ label: 'Start over', onPress: clearDraft }}
    />
  ) : null;
}
