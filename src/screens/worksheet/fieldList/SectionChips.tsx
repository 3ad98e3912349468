import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Chip from '../../../components/ui/Chip';
import type { TemplateSection } from '../../../domain/template';
import { sizes, spacing } from '../../../theme/metrics';

/** Keeps enough of the previous chip in view to tap it. */
const PREVIOUS_CHIP_WIDTH = 64;

interface Props {
  sections: TemplateSection[];
  selectedId: string | undefined;
  listWidth: number;
  onSelect: (sectionId: string) => void;
}

export default function SectionChips(props: Props): ReactElement {
  const { sections, selectedId, listWidth, onSelect } = props;
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedId ?? ''] ?? 0;
  const gutter = Math.max(listWidth - sizes.column, 0) / 2 + spacing.lg;
  const animated = !useReducedMotion();

  useEffect(() => {
    const x = Math.max(selectedOffset - gutter - PREVIOUS_CHIP_WIDTH, 0);
    scrollRef.current?.scrollTo({ x, animated });
  }, [selectedOffset, gutter, animated]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="toolbar"
        aria-label="Sections"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
      >
        {sections.map(({ id, title }) => (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets(offsets => ({ ...offsets, [id]: layout.x }))
            }
          >
            <Chip label={title} isSelected={id === selectedId} onPress={() => onSelect(id)} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingBottom: spacing.sm },
});
