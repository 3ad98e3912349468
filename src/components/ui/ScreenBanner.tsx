import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import Banner from './Banner';

type Props = ComponentProps<typeof Banner>;

/** A banner with the margins of a row directly beneath the top bar. */
export default function ScreenBanner(props: Props): ReactElement {
  return (
    <View style={[commonStyles.column, commonStyles.screenRow]}>
      <Banner {...props} />
    </View>
  );
}
