import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';

type Control<Props> = (props: Props) => ReactElement;

/** Like `memo`, but a new `onPress` alone renders nothing. A press calls the latest one. */
export function memoizeControl<Props extends { onPress: () => void }>(
  control: Control<Props>,
): Control<Props> {
  const MemoizedControl = memo<Props>(control);
  return function ControlWithLatestHandler(props) {
    const onPressRef = useRef(props.onPress);
    useLayoutEffect(() => {
      onPressRef.current = props.onPress;
    });
    const handlePress = useCallback(() => onPressRef.current(), []);
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
