import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/store';

const HiddenContext = createContext(false);

/** Whether the nearest KeepMountedView is hidden. */
export function useIsHidden(): boolean {
  return useContext(HiddenContext);
}

/**
 * Like `useAppSelector` with `shallowEqual`. While hidden, it does not run `selector` and returns
 * the last result, which is undefined for a component that mounted hidden.
 */
export function useVisibleSelector<Result>(
  selector: (state: RootState) => Result,
): Result | undefined {
  const isHidden = useIsHidden();
  return useAppSelector(
    state => (isHidden ? undefined : selector(state)),
    (previous, next) => isHidden || shallowEqual(previous, next),
  );
}

interface Props {
  isHidden: boolean;
  children: ReactNode;
}

/**
 * Mounts its children when first shown and keeps them mounted. `display: 'none'` and view
 * flattening both detach native views, which closes a PDF's document, so it uses neither.
 */
export default function KeepMountedView({ isHidden, children }: Props): ReactElement {
  const [hasBeenShown, setHasBeenShown] = useState(!isHidden);
  if (!isHidden && !hasBeenShown) {
    setHasBeenShown(true);
  }

  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <HiddenContext value={isHidden}>{hasBeenShown && children}</HiddenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
