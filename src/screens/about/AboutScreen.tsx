import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import { AppText, Card, Divider, Screen, TopBar } from '../../components/ui';
import { DISCLAIMER } from '../../domain/formModel/disclaimer';
import type { ScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import ErrorLogCard from './components/ErrorLogCard';
import LicenseCard from './components/LicenseCard';
import Statement from './components/Statement';
import TailboardMark from './components/TailboardMark';

export default function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen>
      <TopBar title="About" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[commonStyles.column, styles.content, { paddingBottom }]}>
        <View style={styles.identity}>
          <TailboardMark />
          <AppText role="heading" variant="display" style={styles.name}>
            Tailboard
          </AppText>
          <AppText color="textSecondary">{`Version ${version}`}</AppText>
        </View>
        <Card>
          <Statement icon="alert" tone="warning" title="A reference aid">
            {DISCLAIMER}
          </Statement>
          <Divider />
          <Statement icon="document" title="Not official forms">
            These are not official FEMA forms. Check what your agency requires before you file them.
          </Statement>
        </Card>
        <Card>
          <Statement icon="lock" tone="success" title="No data collection">
            There is no account, advertising, analytics or tracking, and Tailboard makes no network
            calls. Your data stays on this device unless you share it.
          </Statement>
          <Divider />
          <Statement icon="share" title="Keep your own copy">
            Incidents are left out of iCloud, Android backup and transfers to a new device, and
            removing the app deletes them. To keep a copy, use Back up all incidents or Send
            incident.
          </Statement>
        </Card>
        <ErrorLogCard />
        <LicenseCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.md },
});
