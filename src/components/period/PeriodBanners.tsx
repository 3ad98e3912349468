import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { spacing } from '../../theme/metrics';
import OutcomeBanner from '../parClock/OutcomeBanner';
import ParClockBanner from '../parClock/ParClockBanner';
import { RowWidthContext } from '../ui';
import EarlierPeriodBanner from './EarlierPeriodBanner';

type Props = ComponentProps<typeof EarlierPeriodBanner>;

/** The banners stack, except on a phone in landscape, which has the height for one line. */
export default function PeriodBanners(props: Props): ReactElement {
  const { isLandscapePhone } = useLayout();
  const incidentId = useAppSelector(state => selectPeriod(state, props.periodId)?.incidentId);
  const banners = (
    <>
      <EarlierPeriodBanner {...props} />
      {incidentId !== undefined && <OutcomeBanner incidentId={incidentId} />}
      {incidentId !== undefined && <ParClockBanner incidentId={incidentId} />}
    </>
  );

  return isLandscapePhone ? (
    <View style={styles.line}>
      <RowWidthContext value="shared">{banners}</RowWidthContext>
    </View>
  ) : (
    banners
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: spacing.md },
});
