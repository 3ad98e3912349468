// SEED
import type { ScreenProps } from '../../navigation/routes';
export default function IncidentEditorScreen(_props: ScreenProps<'IncidentEditor'>): null {
  return null;
}
