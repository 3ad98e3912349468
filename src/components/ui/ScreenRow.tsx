import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { FullWidthContext } from './FullWidthContext';

interface Props {
  children: ReactNode;
}

/** A row beneath the top bar, as wide as its screen's content. */
export default function ScreenRow({ children }: Props): ReactElement {
  const isFullWidth = useContext(FullWidthContext);
  return (
    <View style={[!isFullWidth && commonStyles.column, commonStyles.screenRow]}>{children}</View>
  );
}
