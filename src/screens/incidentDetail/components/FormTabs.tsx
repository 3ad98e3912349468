import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FORM_TYPE_TABS } from '../../../components/formTypeTabs';
import { PeriodLoadState } from '../../../components/period/PeriodLoader';
import type { PeriodLoad } from '../../../components/period/useOpenPeriod';
import { Segments } from '../../../components/ui';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../../domain/formModel/template';
import type { OperationalPeriod } from '../../../domain/incident/incident';
import { useColumnCount, useLayout } from '../../../hooks/useLayout';
import type { AppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../redux/hooks';
import { selectLatestPeriod } from '../../../redux/incidents/selectors';
import { getGridCellStyle, gridStyles } from '../../../theme/commonStyles';
import ChecklistTile from './ChecklistTile';
import WorksheetTile from './WorksheetTile';

const MIN_WORKSHEET_WIDTH = { phone: 156, tablet: 200 };
const MAX_WORKSHEET_COLUMN_COUNT = 5;
const MIN_CHECKLIST_WIDTH = 360;
const MAX_CHECKLIST_COLUMN_COUNT = 2;

interface Props {
  period: OperationalPeriod;
  load: PeriodLoad;
  nowMs: number;
}

export default function FormTabs({ period, load, nowMs }: Props): ReactElement {
  const { id: periodId, incidentId } = period;
  const navigation = useNavigation<AppNavigation>();
  const [tab, setTab] = useState<(typeof FORM_TYPE_TABS)[number]['value']>('worksheets');
  const isLatest = useAppSelector(state => selectLatestPeriod(state, incidentId)?.id === periodId);
  const minWorksheetWidth = MIN_WORKSHEET_WIDTH[useLayout().isTablet ? 'tablet' : 'phone'];
  const worksheetColumnCount = useColumnCount(minWorksheetWidth, MAX_WORKSHEET_COLUMN_COUNT);
  const checklistColumnCount = useColumnCount(MIN_CHECKLIST_WIDTH, MAX_CHECKLIST_COLUMN_COUNT);

  const worksheetTiles = WORKSHEET_CODES.map(templateCode => (
    <View key={templateCode} style={getGridCellStyle(worksheetColumnCount)}>
      <WorksheetTile
        periodId={periodId}
        templateCode={templateCode}
        isLatestPeriod={isLatest}
        nowMs={nowMs}
        onPress={() => navigation.navigate('Worksheet', { periodId, templateCode })}
      />
    </View>
  ));
  const checklistTiles = CHECKLIST_ROLES.map(role => (
    <View key={role} style={getGridCellStyle(checklistColumnCount)}>
      <ChecklistTile
        periodId={periodId}
        checklistRole={role}
        onPress={() => navigation.navigate('Checklist', { periodId, role })}
      />
    </View>
  ));

  return (
    <>
      <Segments label="Forms" options={FORM_TYPE_TABS} value={tab} onChange={setTab} />
      {load.status === 'loaded' ? (
        <View style={[gridStyles.gutters, gridStyles.rows]}>
          {tab === 'worksheets' ? worksheetTiles : checklistTiles}
        </View>
      ) : (
        <PeriodLoadState hasFailed={load.status === 'failed'} onRetry={load.retryLoad} />
      )}
    </>
  );
}
