import type { ReactElement } from 'react';
import FormTopBar from '../../components/period/FormTopBar';
import IconButton from '../../components/ui/IconButton';
import Segments from '../../components/ui/Segments';
import MaydayButton from './MaydayButton';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

export default function WorksheetTopBar(props: WorksheetControlProps): ReactElement {
  const { template, onMayday } = props;
  return (
    <>
      <FormTopBar periodId={props.periodId} title={template.shortTitle} onBack={props.onBack}>
        {onMayday && <MaydayButton onPress={onMayday} />}
        <IconButton icon="share" label="Share" onPress={props.onShare} />
      </FormTopBar>
      {!props.isEditing && (
        <Segments
          label="View"
          options={getModeOptions(template.code)}
          value={props.mode}
          onChange={props.onModeChange}
        />
      )}
    </>
  );
}
