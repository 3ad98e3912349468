import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { AppText, Badge, IconButton, Sheet, Touchable } from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppSelector } from '../../../../redux/hooks';
import { selectWorksheetEntry } from '../../../../redux/worksheets/selectors';
import { getCardStyle } from '../../../../theme/commonStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { FieldListContext, useFieldListContext } from '../FieldListContext';
import { getListSections, getSectionProgress, type ListSection } from '../sections';
import ChipRow from './ChipRow';

/** In dp at the default text size. */
export const RAIL_WIDTH = 184;
const MIN_WINDOW_WIDTH_WITH_RAIL = 640;

/** A wide window lists the sections in a rail, and a narrow one in chips. */
export function useHasSectionRail(): boolean {
  const { width, fontScale } = useLayout();
  return width >= MIN_WINDOW_WIDTH_WITH_RAIL * Math.max(fontScale, 1);
}

interface SectionRowProps {
  section: ListSection;
  isSelected: boolean;
  isInRail?: boolean;
  onSelect: (sectionId: string) => void;
}

function SectionRow({ section, isSelected, isInRail, onSelect }: SectionRowProps): ReactElement {
  const styles = useStyles();
  const { periodId, template } = useFieldListContext();
  const { text, hasEntries } = useAppSelector(
    state =>
      getSectionProgress(template, section, selectWorksheetEntry(state, periodId, template.code)),
    shallowEqual,
  );
  return (
    <Touchable
      aria-label={`${section.title}, ${text}`}
      isSelected={isSelected}
      onPress={() => onSelect(section.id)}
      style={[styles.row, !isInRail && styles.sheetRow, isSelected && styles.selected]}
    >
      <AppText color={isSelected ? 'accent' : 'text'} style={styles.title}>
        {section.title}
      </AppText>
      {isInRail ? (
        <AppText variant="caption" color={hasEntries ? 'success' : 'textSecondary'}>
          {text}
        </AppText>
      ) : (
        <Badge label={text} tone={hasEntries ? 'success' : 'neutral'} />
      )}
    </Touchable>
  );
}

interface Props {
  selectedId: string;
}

export const SectionRail = memo(function Rail({ selectedId }: Props): ReactElement {
  const styles = useStyles();
  const { template, showSection } = useFieldListContext();
  const width = RAIL_WIDTH * useLayout().fontScale - spacing.lg;
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={[styles.rail, { width, marginBottom }]}>
      <ScrollView
        role="toolbar"
        aria-label="Sections"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.railContent}
      >
        {getListSections(template).map(section => (
          <SectionRow
            key={section.id}
            section={section}
            isSelected={section.id === selectedId}
            isInRail
            onSelect={showSection}
          />
        ))}
      </ScrollView>
    </View>
  );
});

export function SectionChips({ selectedId }: Props): ReactElement {
  const styles = useStyles();
  const { template, showSection } = useFieldListContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.chips}>
      <IconButton
        icon="list"
        label="All sections"
        onPress={() => setIsSheetOpen(true)}
        style={styles.allSections}
      />
      <ChipRow
        label="Sections"
        chips={getListSections(template)}
        selectedId={selectedId}
        onSelect={showSection}
      />
      {isSheetOpen && (
        <AllSectionsSheet selectedId={selectedId} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

interface SheetProps extends Props {
  onClose: () => void;
}

function AllSectionsSheet({ selectedId, onClose }: SheetProps): ReactElement {
  const context = useFieldListContext();

  function selectSection(sectionId: string): void {
    context.showSection(sectionId);
    onClose();
  }

  return (
    <Sheet title="All sections" onClose={onClose}>
      {/* A sheet's children render in the overlay host, outside the list's provider. */}
      <FieldListContext value={context}>
        <View>
          {getListSections(context.template).map(section => (
            <SectionRow
              key={section.id}
              section={section}
              isSelected={section.id === selectedId}
              onSelect={selectSection}
            />
          ))}
        </View>
      </FieldListContext>
    </Sheet>
  );
}

const useStyles = createThemedStyles(theme => ({
  rail: { ...getCardStyle(theme), marginLeft: spacing.lg, overflow: 'hidden' },
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  allSections: { borderRadius: radius.pill },
  railContent: { padding: spacing.xs },
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  sheetRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  selected: { backgroundColor: theme.colors.accentTint },
  title: { maxWidth: '100%' },
}));
