// SEED
import type { ScreenProps } from '../../navigation/routes';
export default function AboutScreen(_props: ScreenProps<'About'>): null {
  return null;
}
