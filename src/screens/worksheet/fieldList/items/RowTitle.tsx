import type { ReactElement } from 'react';
import AppText from '../../../../components/ui/AppText';
import { commonStyles } from '../../../../theme/commonStyles';

interface Props {
  title: string;
}

export default function RowTitle({ title }: Props): ReactElement {
  return (
    <AppText role="heading" variant="subheading" color="accent" style={commonStyles.fill}>
      {title}
    </AppText>
  );
}
