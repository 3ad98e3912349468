import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import { formatCount } from '../../../domain/plural';
import type { CopySource } from '../../../redux/copyForward/thunks';
import SectionOption from './SectionOption';

interface Props {
  source: CopySource;
  /** Receives `source` with only the chosen sections. */
  onCopy: (source: CopySource) => void;
  onClose: () => void;
}

export default function CopyForwardSheet({ source, onCopy, onClose }: Props): ReactElement {
  const [isSkippedById, setIsSkippedById] = useState<Record<string, boolean>>({});
  const sections = source.sections.filter(({ section }) => !isSkippedById[section.id]);
  return (
    <Sheet
      title={`Copy from OP ${source.periodIndex}`}
      onClose={onClose}
      footer={
        <Button
          label={
            sections.length > 0
              ? `Copy ${formatCount(sections.length, 'section')}`
              : 'Choose a section'
          }
          isDisabled={sections.length === 0}
          onPress={() => onCopy({ ...source, sections })}
        />
      }
    >
      <AppText color="textSecondary">
        Choose what still applies. Times, benchmarks, logs and PAR results stay in OP{' '}
        {source.periodIndex}.
      </AppText>
      <View>
        {source.sections.map(({ section, fields }) => (
          <SectionOption
            key={section.id}
            section={section}
            fields={fields}
            isChecked={!isSkippedById[section.id]}
            onToggle={() =>
              setIsSkippedById(current => ({ ...current, [section.id]: !current[section.id] }))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
