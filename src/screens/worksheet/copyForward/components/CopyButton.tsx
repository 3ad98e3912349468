import type { ReactElement } from 'react';
import { Button, IconButton } from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';
import type { CopyAction } from '../useCopyForward';

/** In dp at the default text size, with their share of the row's margins. */
const TAB_WIDTH = 90;
const LABELED_BUTTON_WIDTH = 190;

interface Props extends CopyAction {
  tabCount: number;
}

/** Shows its label where the tabs beside it leave room. */
export default function CopyButton({ tabCount, ...action }: Props): ReactElement {
  const { width, fontScale } = useLayout();
  return width / fontScale >= tabCount * TAB_WIDTH + LABELED_BUTTON_WIDTH ? (
    <Button {...action} isCompact variant="tinted" icon="copy" />
  ) : (
    <IconButton {...action} variant="tinted" icon="copy" />
  );
}
