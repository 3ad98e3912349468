import { Fragment, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_TYPE_TABS } from '../../components/formTypeTabs';
import { useShareExport } from '../../components/share/useShareExport';
import { Card, Divider, Screen, SectionLabel, Segments, TopBar } from '../../components/ui';
import { CHECKLIST_ROLES, type FormCode } from '../../domain/formModel/template';
import type { ScreenProps } from '../../navigation/routes';
import { exportBlankForm } from '../../redux/share/thunks';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import LibraryRow from './components/LibraryRow';

type LibraryTab = 'worksheets' | 'checklists';

interface LibraryGroup {
  title: string;
  formCodes: readonly FormCode[];
}

export const LIBRARY_GROUPS: Record<LibraryTab, LibraryGroup[]> = {
  worksheets: [
    { title: 'Command', formCodes: ['CW-A', 'CW-F', 'CW-H', 'CW-L', 'CW-M'] },
    { title: 'Command staff', formCodes: ['CS-P', 'CS-L', 'CS-S'] },
    { title: 'Analysis and accountability', formCodes: ['CA-1', 'PAR'] },
  ],
  checklists: [{ title: 'Positions', formCodes: CHECKLIST_ROLES }],
};

export default function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('worksheets');
  const { shareExport } = useShareExport();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <Screen>
      <TopBar
        title="Blank library"
        subtitle="Preview, print or send an empty form"
        onBack={navigation.goBack}
      />
      <Segments label="Form type" options={FORM_TYPE_TABS} value={tab} onChange={setTab} />
      <ScrollView
        key={tab}
        contentContainerStyle={[commonStyles.column, styles.groups, { paddingBottom }]}
      >
        {LIBRARY_GROUPS[tab].map(({ title, formCodes }) => (
          <View key={title} style={styles.group}>
            <SectionLabel>{title}</SectionLabel>
            <Card style={styles.card}>
              {formCodes.map((formCode, index) => (
                <Fragment key={formCode}>
                  {index > 0 && <Divider />}
                  <LibraryRow
                    formCode={formCode}
                    onPreview={() => navigation.navigate('BlankPreview', { formCode })}
                    onShare={() => shareExport(exportBlankForm(formCode))}
                  />
                </Fragment>
              ))}
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  group: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: 0 },
});
