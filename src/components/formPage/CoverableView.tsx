import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoveredContext } from './CoveredContext';

interface Props {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Mounts its children when first uncovered and keeps them mounted. `display: 'none'` and view
 * flattening both detach native views, which closes a PDF's document, so it uses neither.
 */
export default function CoverableView({ isCovered, children }: Props): ReactElement {
  const [hasBeenShown, setHasBeenShown] = useState(!isCovered);
  if (!isCovered && !hasBeenShown) {
    setHasBeenShown(true);
  }

  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
    >
      <CoveredContext value={isCovered}>{hasBeenShown && children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});
