import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../../../components/ui';
import { formatDateTime } from '../../../../domain/time/timestamp';
import { useAppSelector } from '../../../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../../../redux/incidents/selectors';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { useFieldListContext } from '../FieldListContext';
import { getListSections, getSectionTables, type FieldBlock, type ListSection } from '../sections';
import type { Cursor, ListState } from '../useListState';
import FieldGroup, { FieldWarnings, findCursorIn } from './FieldGroup';
import Table from './Table';
import { TotalsCard } from './Totals';

interface Props {
  section: ListSection;
  state: ListState;
}

export default function SectionContent({ section, state }: Props): ReactElement {
  return (
    <>
      <SectionStart section={section} />
      {section.inputBlocks.map(block =>
        block.table ? (
          <Table key={block.id} table={block.table} state={state} />
        ) : (
          <BlockCard
            key={block.id}
            block={block}
            cursor={findCursorIn(block.fields, state.cursor)}
          />
        ),
      )}
      <SectionEnd section={section} />
    </>
  );
}

type SectionProps = Pick<Props, 'section'>;

function isPromptLast(section: ListSection): boolean {
  return section.totalBlocks.length > 0 || getSectionTables(section).length > 0;
}

const SectionStart = memo(function Start({ section }: SectionProps): ReactElement {
  const { template } = useFieldListContext();
  return (
    <>
      {section === getListSections(template)[0] && <PrefillCard />}
      {!isPromptLast(section) && <Prompt section={section} />}
      {section.totalBlocks.map(block => (
        <TotalsCard key={block.id} block={block} />
      ))}
    </>
  );
});

/** The totals' warnings are last, because above the inputs they would move them. */
const SectionEnd = memo(function End({ section }: SectionProps): ReactElement {
  const { template, showSection } = useFieldListContext();
  const sections = getListSections(template);
  const nextSection = sections[sections.indexOf(section) + 1];
  return (
    <>
      <FieldWarnings fields={section.totalBlocks.flatMap(block => block.fields)} />
      {isPromptLast(section) && <Prompt section={section} />}
      {nextSection && (
        <Button
          label={`Go to ${nextSection.title}`}
          variant="plain"
          trailingIcon="chevronRight"
          isCompact
          onPress={() => showSection(nextSection.id)}
        />
      )}
    </>
  );
});

interface BlockCardProps {
  block: FieldBlock;
  cursor: Cursor | null;
}

const BlockCard = memo(function Block({ block, cursor }: BlockCardProps): ReactElement {
  return (
    <Card title={block.title}>
      <FieldGroup fields={block.fields} cursor={cursor} />
    </Card>
  );
});

function Prompt({ section }: SectionProps): ReactElement | null {
  return section.prompt === undefined ? null : (
    <AppText variant="caption" color="textSecondary" style={styles.prompt}>
      {section.prompt}
    </AppText>
  );
}

/** Condenses the prefill that every page repeats into one card. */
function PrefillCard(): ReactElement | null {
  const { periodId, onEditPeriod, stopEditing } = useFieldListContext();
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  if (!incident || !period) {
    return null;
  }
  const lines = [
    incident.number && `Incident number ${incident.number}`,
    `${formatDateTime(period.start)} – ${formatDateTime(period.end)}`,
    period.completedBy && `Completed by ${period.completedBy}`,
  ];

  function editPeriod(): void {
    stopEditing();
    onEditPeriod();
  }

  return (
    <Card style={styles.prefill}>
      <View style={styles.prefillTitle}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}
        >
          {incident.name}
        </AppText>
        <Button
          label="Edit in OP"
          variant="tinted"
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={editPeriod}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.xs },
  prefill: { gap: 0, paddingVertical: spacing.md },
  prefillTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
