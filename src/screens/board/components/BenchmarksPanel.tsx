import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import StampTile from '../../../components/StampTile';
import TimeCorrectionSheet from '../../../components/timeline/TimeCorrectionSheet';
import { Button, SectionLabel, TileGrid } from '../../../components/ui';
import { useStampEvent, type BoardProps } from '../../../components/useBoardEdits';
import {
  findStamp,
  formatStamp,
  getStampSections,
  isEvacuationField,
  stampField,
} from '../../../domain/board/benchmarks';
import { getBoardTarget } from '../../../domain/board/kinds';
import type { Field } from '../../../domain/formModel/template';
import { FIELD_VALUE_KEY } from '../../../domain/records/collections';
import { readTime } from '../../../domain/records/record';
import type { AppNavigation } from '../../../navigation/routes';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { spacing } from '../../../theme/metrics';
import { ChangeKindButton } from './KindChoice';
import ParOfferDialog from './ParOfferDialog';

interface Props extends BoardProps {
  hasWorksheetButton?: boolean;
}

export default function BenchmarksPanel({ hasWorksheetButton, ...board }: Props): ReactElement {
  const { incident, data } = board;
  const navigation = useNavigation<AppNavigation>();
  const stampEvent = useStampEvent(incident);
  const [correctedField, setCorrectedField] = useState<Field | null>(null);
  const [isOfferingPar, setIsOfferingPar] = useState(false);
  const target = getBoardTarget(incident);
  const { templateCode } = target;
  const correctedStamp = correctedField && findStamp(data, templateCode, correctedField.id);

  function handlePress(field: Field): void {
    const stamp = findStamp(data, templateCode, field.id);
    if (!stamp) {
      stampEvent(field.label, edit => stampField(edit, target, field.id));
      setIsOfferingPar(isEvacuationField(field));
    } else if (readTime(stamp, FIELD_VALUE_KEY)) {
      setCorrectedField(field);
    } else {
      // Text that is not a time, such as "approx 14:35", is edited where it was typed.
      navigation.navigate('Worksheet', {
        periodId: stamp.periodId,
        templateCode,
        targetFieldId: field.id,
      });
    }
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {getStampSections(getWorksheetTemplate(templateCode)).map(({ title, fields }, index) => (
        <Fragment key={title}>
          {index > 0 && <SectionLabel>{title}</SectionLabel>}
          <TileGrid columnCount={2}>
            {fields.map(field => (
              <StampTile
                key={field.id}
                label={field.label}
                timeText={formatStamp(data, findStamp(data, templateCode, field.id))}
                onPress={() => handlePress(field)}
              />
            ))}
          </TileGrid>
        </Fragment>
      ))}
      {hasWorksheetButton && <WorksheetButton incident={incident} />}
      <ChangeKindButton incident={incident} />
      {correctedStamp && (
        <TimeCorrectionSheet
          recordKey={correctedStamp}
          valueKey={FIELD_VALUE_KEY}
          description={correctedField.label}
          onClose={() => setCorrectedField(null)}
        />
      )}
      {isOfferingPar && (
        <ParOfferDialog {...board} trigger="Evacuation" onClose={() => setIsOfferingPar(false)} />
      )}
    </ScrollView>
  );
}

export function WorksheetButton({ incident }: Pick<BoardProps, 'incident'>): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const target = getBoardTarget(incident);
  return (
    <Button
      label={`Open ${target.templateCode}`}
      trailingIcon="chevronRight"
      variant="card"
      isCompact
      onPress={() => navigation.navigate('Worksheet', target)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxxl },
});
