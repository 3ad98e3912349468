import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceButton } from '../../components/ChoiceGrid';
import { useShareExport } from '../../components/share/useShareExport';
import {
  Card,
  FormScrollView,
  IconButton,
  Screen,
  SectionLabel,
  TextField,
  TileGrid,
  TopBar,
} from '../../components/ui';
import { CHECKLIST_ROLES } from '../../domain/formModel/template';
import { getNameLengthError } from '../../domain/text/names';
import { useBottomInset } from '../../hooks/useKeyboardInset';
import type { ScreenProps } from '../../navigation/routes';
import { exportDepartment } from '../../redux/incidentFile/exportThunks';
import { getFormSummary } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import GroupsCard from './components/GroupsCard';
import HospitalsCard from './components/HospitalsCard';
import TimersCard from './components/TimersCard';
import UnitsCard from './components/UnitsCard';
import { useDepartment } from './useDepartment';

export default function DepartmentScreen({ navigation }: ScreenProps<'Department'>): ReactElement {
  const { department, saveDepartment } = useDepartment();
  const { shareExport } = useShareExport();
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <TopBar
        title="My department"
        subtitle="Optional. Used for each new incident"
        onBack={navigation.goBack}
      >
        <IconButton
          icon="share"
          label="Send My department"
          onPress={() => shareExport(exportDepartment())}
        />
      </TopBar>
      <View style={[commonStyles.fill, { paddingBottom }]}>
        <FormScrollView contentStyle={[commonStyles.column, styles.content]}>
          <Card title="Me">
            <TextField
              label="My name"
              value={department.userName}
              error={getNameLengthError(department.userName)}
              autoCapitalize="words"
              autoCorrect={false}
              onChangeText={userName => saveDepartment({ userName })}
            />
            <TextField
              label="Agency"
              value={department.agency}
              error={getNameLengthError(department.agency)}
              autoCapitalize="words"
              autoCorrect={false}
              onChangeText={agency => saveDepartment({ agency })}
            />
            <SectionLabel hint="Log entries go here">Position</SectionLabel>
            <TileGrid columnCount={2}>
              {CHECKLIST_ROLES.map(position => (
                <ChoiceButton
                  key={position}
                  label={getFormSummary(position).shortTitle}
                  isSelected={position === department.position}
                  onPress={() => saveDepartment({ position })}
                />
              ))}
            </TileGrid>
          </Card>
          <UnitsCard />
          <GroupsCard />
          <TimersCard />
          <HospitalsCard />
        </FormScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
