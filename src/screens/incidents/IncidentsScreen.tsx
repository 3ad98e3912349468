// SEED
import type { ScreenProps } from '../../navigation/routes';
export default function IncidentsScreen(_props: ScreenProps<'Incidents'>): null {
  return null;
}
