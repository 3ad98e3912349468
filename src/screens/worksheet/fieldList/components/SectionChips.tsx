import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, IconButton } from '../../../../components/ui';
import { radius, spacing } from '../../../../theme/metrics';
import { useFieldListContext } from '../FieldListContext';
import { getListSections } from '../sections';
import { AllSectionsSheet } from './SectionIndex';

interface Props {
  selectedId: string;
}

export default function SectionChips({ selectedId }: Props): ReactElement {
  const { template, showSection } = useFieldListContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<string, number>());
  /** A tapped chip is already in view, and must not move. */
  const tappedIdRef = useRef<string>(null);

  function scrollToChip(sectionId: string): void {
    const x = chipOffsetsRef.current.get(sectionId);
    if (x !== undefined) {
      scrollRef.current?.scrollTo({ x, animated: false });
    }
  }

  useEffect(() => {
    if (selectedId !== tappedIdRef.current) {
      scrollToChip(selectedId);
    }
    tappedIdRef.current = null;
  }, [selectedId]);

  function recordChipOffset(sectionId: string, offset: number): void {
    chipOffsetsRef.current.set(sectionId, offset);
    if (sectionId === selectedId) {
      scrollToChip(sectionId);
    }
  }

  function selectChip(sectionId: string): void {
    tappedIdRef.current = sectionId;
    showSection(sectionId);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="list"
        label="All sections"
        onPress={() => setIsSheetOpen(true)}
        style={styles.allSections}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="toolbar"
        aria-label="Sections"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {getListSections(template).map(({ id, title }) => (
          <View key={id} onLayout={event => recordChipOffset(id, event.nativeEvent.layout.x)}>
            <Chip label={title} isSelected={id === selectedId} onPress={() => selectChip(id)} />
          </View>
        ))}
      </ScrollView>
      {isSheetOpen && (
        <AllSectionsSheet selectedId={selectedId} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  allSections: { borderRadius: radius.pill },
  chips: { gap: spacing.sm, paddingRight: spacing.lg },
});
