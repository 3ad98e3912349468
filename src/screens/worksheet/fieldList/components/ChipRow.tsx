import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/ui';
import { spacing } from '../../../../theme/metrics';

/** In dp. Enough of the previous chip stays in view to show that the row scrolls. */
const PREVIOUS_CHIP_WIDTH = 40;

interface Props<Id> {
  /** The accessible name. */
  label: string;
  chips: { id: Id; title: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

/** Scrolls horizontally. A chip that is selected from elsewhere is scrolled into view. */
export default function ChipRow<Id extends string | number>(props: Props<Id>): ReactElement {
  const { label, chips, selectedId, onSelect } = props;
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Id, number>());
  /** A tapped chip is already in view, and must not move. */
  const tappedIdRef = useRef<Id>(null);

  useEffect(() => {
    const x = chipOffsetsRef.current.get(selectedId);
    if (x !== undefined && selectedId !== tappedIdRef.current) {
      scrollRef.current?.scrollTo({ x, animated: false });
    }
    tappedIdRef.current = null;
  }, [selectedId]);

  function recordChipOffset(id: Id, x: number): void {
    chipOffsetsRef.current.set(id, x);
    if (id === selectedId) {
      scrollRef.current?.scrollTo({ x, animated: false });
    }
  }

  function selectChip(id: Id): void {
    tappedIdRef.current = id;
    onSelect(id);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="toolbar"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ id, title }) => (
        <View
          key={id}
          onLayout={({ nativeEvent }) =>
            recordChipOffset(id, Math.max(nativeEvent.layout.x - PREVIOUS_CHIP_WIDTH, 0))
          }
        >
          <Chip label={title} isSelected={id === selectedId} onPress={() => selectChip(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingRight: spacing.lg },
});
