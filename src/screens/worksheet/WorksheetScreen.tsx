import type { ReactElement } from 'react';
import PeriodLoader from '../../components/period/PeriodLoader';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import Worksheet from './Worksheet';

export default function WorksheetScreen({
  navigation,
  route,
}: ScreenProps<'Worksheet'>): ReactElement {
  const { periodId, templateCode } = route.params;

  return (
    <Screen>
      <PeriodLoader periodId={periodId} onBack={navigation.goBack}>
        <Worksheet key={`${periodId}:${templateCode}`} params={route.params} />
      </PeriodLoader>
    </Screen>
  );
}
