import type { ReactElement } from 'react';
import { useAppearanceCount } from '../../components/formPage/useAppearanceCount';
import PeriodLoader from '../../components/period/PeriodLoader';
import Screen from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/routes';
import Worksheet from './Worksheet';

export default function WorksheetScreen({
  navigation,
  route,
}: ScreenProps<'Worksheet'>): ReactElement {
  const { periodId, templateCode } = route.params;
  const appearanceCount = useAppearanceCount();

  return (
    <Screen>
      <PeriodLoader periodId={periodId} onBack={navigation.goBack}>
        <Worksheet
          key={`${periodId}:${templateCode}`}
          params={route.params}
          appearanceCount={appearanceCount}
        />
      </PeriodLoader>
    </Screen>
  );
}
