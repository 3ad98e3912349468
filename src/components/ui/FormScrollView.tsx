import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Tells the enclosing FormScrollView which field has the focus, or that none has. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface Props {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the focused TextField and its error in view when the keyboard shrinks the viewport. */
export default function FormScrollView({ children, contentStyle }: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.lg - viewport.height;
      scrollRef.current?.scrollTo({ y: Math.min(top, Math.max(minOffset, viewport.offset)) });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
      onContentSizeChange={scrollToFocusedField}
    >
      <View ref={contentRef} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
