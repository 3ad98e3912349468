import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../icons/iconPaths';
import Divider from '../ui/Divider';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import ExportProgressPanel from './ExportProgressPanel';
import { useExportJob, type ExportFactory } from './useExportJob';

export interface ShareOption {
  label: string;
  description: string;
  icon: IconName;
  createExport: ExportFactory;
}

interface Props {
  title: string;
  options: ShareOption[];
  onClose: () => void;
}

/** Stays open during an export and after a failure, so that it can be canceled or retried. */
export default function ShareOptionsSheet({ title, options, onClose }: Props): ReactElement {
  const { job, startExport } = useExportJob(onClose);
  return (
    <Sheet title={title} onClose={onClose} footer={job && <ExportProgressPanel job={job} />}>
      <View>
        {options.map(({ label, description, icon, createExport }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ListRow
              title={label}
              accessibleName={label}
              subtitle={description}
              leading={<IconTile icon={icon} />}
              isDisabled={job !== null}
              onPress={() => startExport(createExport)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
