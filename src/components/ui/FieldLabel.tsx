import type { ReactElement } from 'react';
import AppText from './AppText';

interface Props {
  children: string;
}

export default function FieldLabel({ children }: Props): ReactElement {
  return (
    <AppText variant="label" color="textSecondary">
      {children}
    </AppText>
  );
}
