import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/useTheme';
import ScreenGradient from './ScreenGradient';

/** Whether a ScreenRow is a centered column or spans a tablet. */
const RowWidthContext = createContext<'column' | 'full'>('column');

interface Props {
  /** Makes banners and tabs span a tablet, to match a grid beneath them. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Leaves the bottom inset to `children`, so that a list can scroll beneath the home bar. */
export default function Screen({ isFullWidth = false, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenGradient />
      <View style={[commonStyles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <RowWidthContext value={isFullWidth ? 'full' : 'column'}>{children}</RowWidthContext>
      </View>
    </View>
  );
}

interface ScreenRowProps {
  children: ReactNode;
}

/** A row beneath the top bar, as wide as its screen's content. */
export function ScreenRow({ children }: ScreenRowProps): ReactElement {
  const styles = useStyles();
  const rowWidth = useContext(RowWidthContext);
  return <View style={[commonStyles.screenRow, styles[rowWidth]]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: commonStyles.column,
  full: {},
}));
