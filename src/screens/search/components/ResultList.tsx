import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, CardSegment, Divider, SectionLabel } from '../../../components/ui';
import type { SearchDocument } from '../../../domain/search/searchDocument';
import { formatCount, formatNumber } from '../../../domain/text/counts';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import ResultRow from './ResultRow';
import type { ResultSection } from '../resultSections';

interface Props extends Omit<ComponentProps<typeof ResultRow>, 'document'> {
  sections: readonly ResultSection[];
}

interface ShownSection extends ResultSection {
  resultCount: number;
}

/** A longer group is collapsed, so that hundreds of entries do not hide the later groups. */
const COLLAPSED_ROW_COUNT = 8;

function renderSectionHeader({ section }: { section: ShownSection }): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel>{`${section.key} · ${formatNumber(section.resultCount)}`}</SectionLabel>
    </View>
  );
}

function ResultList({ sections, ...rowProps }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const shownSections = sections.map(({ key, data }, index) => {
    const isExpanded = expandedKeys.includes(key) || index === sections.length - 1;
    return {
      key,
      resultCount: data.length,
      data: isExpanded ? data : data.slice(0, COLLAPSED_ROW_COUNT),
    };
  });

  function renderItem(info: SectionListRenderItemInfo<SearchDocument, ShownSection>): ReactElement {
    const { item, index, section } = info;
    return (
      <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        {index > 0 && <Divider />}
        <ResultRow document={item} {...rowProps} />
      </CardSegment>
    );
  }

  function renderSectionFooter({ section }: { section: ShownSection }): ReactElement | null {
    const hiddenCount = section.resultCount - section.data.length;
    return hiddenCount === 0 ? null : (
      <Button
        label={`Show ${formatCount(hiddenCount, 'more result')}`}
        trailingIcon="chevronDown"
        variant="plain"
        isCompact
        onPress={() => setExpandedKeys([...expandedKeys, section.key])}
      />
    );
  }

  return (
    <SectionList
      sections={shownSections}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      initialNumToRender={16}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        commonStyles.column,
        styles.content,
        { paddingBottom: bottom + spacing.lg },
      ]}
    />
  );
}

export default memo(ResultList);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
