import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { RowWidthContext } from './RowWidthContext';

interface Props {
  children: ReactNode;
}

/** A row beneath the top bar, as wide as its screen's content. */
export default function ScreenRow({ children }: Props): ReactElement {
  const rowWidth = useContext(RowWidthContext);
  return <View style={[commonStyles.screenRow, styles[rowWidth]]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: commonStyles.column,
  full: {},
  shared: { flex: 1, paddingHorizontal: spacing.xs },
});
