import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type {
  FlatList,
  FlatListProps,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isScrolledToEnd } from '../../../components/ui/scrollEvent';
import { clamp } from '../../../domain/geometry';
import { spacing } from '../../../theme/metrics';
import type { FieldTarget } from '../worksheetView';
import { findCellAtOffset, findFieldFrom, findSectionCell } from './model/cellLookup';
import type { ListCell, ListLayout } from './model/listLayout';
import { findFieldBounds, getJumpOffset, getRevealOffset } from './model/scrollOffsets';

/** A cell with less than this in view shows only padding, and does not count as the topmost. */
const TOP_CELL_MARGIN = spacing.xxxl;

interface Options {
  layout: ListLayout;
  viewportHeight: number;
  target: FieldTarget | null;
  activeFieldId: string | undefined;
  onPositionChange: (fieldId: string) => void;
}

export interface ListScroll {
  listRef: RefObject<FlatList<ListCell> | null>;
  /** Lets the last section scroll to the top. */
  footerHeight: number;
  topSectionId: string | undefined;
  hasUserScrolled: boolean;
  scrollToSection: (sectionId: string) => void;
  getItemLayout: FlatListProps<ListCell>['getItemLayout'];
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleContentSizeChange: () => void;
}

/** Scrolls to `target`, keeps the active field in view, and holds the position across layouts. */
export function useListScroll(options: Options): ListScroll {
  const { layout, viewportHeight, target, activeFieldId, onPositionChange } = options;
  const { cells } = layout;
  const cellsByKey = useMemo(() => new Map(cells.map(cell => [cell.item.key, cell])), [cells]);
  const listRef = useRef<FlatList<ListCell>>(null);
  const [topSectionId, setTopSectionId] = useState(cells[0]?.sectionId);
  const [hasUserScrolled, setHasUserScrolled] = useState(false);
  const positionRef = useRef({ offset: 0, topCell: cells[0], isProgrammatic: false });
  /** The offset in the last scroll event, which arrives some time after `scrollTo`. */
  const reportedOffsetRef = useRef<number>(null);
  /** The latest target, until the user scrolls or edits. */
  const pinnedTargetRef = useRef(target);
  const lastRevealRef = useRef({ activeFieldId, viewportHeight });

  const lastSectionOffset = findSectionCell(cells, cells[cells.length - 1]?.sectionId)?.offset ?? 0;
  const footerHeight = Math.max(
    useSafeAreaInsets().bottom,
    lastSectionOffset + viewportHeight - layout.height,
  );

  function setPosition(offset: number, isProgrammatic: boolean): void {
    const topCell = findCellAtOffset(cells, offset + TOP_CELL_MARGIN);
    positionRef.current = { offset, topCell, isProgrammatic };
    setTopSectionId(topCell?.sectionId);
    const fieldId =
      activeFieldId ??
      pinnedTargetRef.current?.fieldId ??
      findFieldFrom(cells, topCell?.index ?? 0)?.id;
    if (fieldId) {
      onPositionChange(fieldId);
    }
  }

  function scrollTo(requestedOffset: number): void {
    const offset = clamp(requestedOffset, 0, layout.height + footerHeight - viewportHeight);
    if (offset !== positionRef.current.offset) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    setPosition(offset, true);
  }

  /** The scroll offset that keeps the topmost cell in place in the current layout. */
  function getAnchoredOffset(): number {
    const { offset, topCell } = positionRef.current;
    const movedTopCell = topCell && cellsByKey.get(topCell.item.key);
    return movedTopCell ? offset + (movedTopCell.offset - topCell.offset) : offset;
  }

  /** Zero before the first scroll event, because `initialScrollIndex` needs the real offsets. */
  function getUnreportedDistance(): number {
    const reportedOffset = reportedOffsetRef.current;
    return reportedOffset === null ? 0 : getAnchoredOffset() - reportedOffset;
  }

  /** Keeps the pinned target, or else the topmost cell, in place when the layout changes. */
  const restorePosition = useEffectEvent((): void => {
    const targetBounds = findFieldBounds(layout, pinnedTargetRef.current?.fieldId);
    scrollTo(targetBounds ? getJumpOffset(targetBounds, viewportHeight) : getAnchoredOffset());
  });

  const revealActiveField = useEffectEvent((): void => {
    const bounds = findFieldBounds(layout, activeFieldId);
    const lastReveal = lastRevealRef.current;
    lastRevealRef.current = { activeFieldId, viewportHeight };
    // Closing the keyboard must not bring back a field that the user has scrolled away from.
    const hasViewportGrown =
      activeFieldId === lastReveal.activeFieldId && viewportHeight > lastReveal.viewportHeight;
    if (bounds && !hasViewportGrown) {
      pinnedTargetRef.current = null;
      scrollTo(getRevealOffset(bounds, viewportHeight, positionRef.current.offset));
    }
  });

  useLayoutEffect(() => {
    pinnedTargetRef.current = target;
  }, [target]);
  useLayoutEffect(() => restorePosition(), [target, layout, viewportHeight]);
  useLayoutEffect(() => revealActiveField(), [activeFieldId, viewportHeight]);

  return {
    listRef,
    footerHeight,
    topSectionId,
    hasUserScrolled,
    scrollToSection: sectionId => {
      pinnedTargetRef.current = null;
      scrollTo(findSectionCell(cells, sectionId)?.offset ?? 0);
    },
    // FlatList mounts the cells around the reported offset. Subtracting the distance scrolled since
    // then makes those the cells in view, which a rotation would otherwise unmount. No cell moves,
    // but `scrollToIndex` would miss by that distance.
    getItemLayout: (_, index) => ({
      index,
      offset: (cells[index]?.offset ?? 0) - getUnreportedDistance(),
      length: cells[index]?.height ?? 0,
    }),
    handleScroll: ({ nativeEvent }) => {
      const { offset, isProgrammatic } = positionRef.current;
      const reportedOffset = nativeEvent.contentOffset.y;
      reportedOffsetRef.current = reportedOffset;
      // The native view clamps a requested offset to its content, and rounds it to whole pixels.
      const isClamped = isProgrammatic && reportedOffset < offset && isScrolledToEnd(nativeEvent);
      if (!isClamped && Math.abs(reportedOffset - offset) >= 1) {
        pinnedTargetRef.current = null;
        setHasUserScrolled(true);
        setPosition(reportedOffset, false);
      }
    },
    // Repeats a request that was clamped because it arrived before the content had grown.
    handleContentSizeChange: () => {
      const { offset, isProgrammatic } = positionRef.current;
      if (isProgrammatic) {
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
    },
  };
}
