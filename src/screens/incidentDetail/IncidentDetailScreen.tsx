// SEED
import type { ScreenProps } from '../../navigation/routes';
export default function IncidentDetailScreen(_props: ScreenProps<'IncidentDetail'>): null {
  return null;
}
