import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ExportThunk } from '../../redux/share/thunks';
import type { IconName } from '../icons/iconPaths';
import { Divider, IconTile, ListRow, Sheet } from '../ui';
import ExportProgressPanel from './ExportProgressPanel';
import { useShareExport } from './useShareExport';

export interface ShareOption {
  label: string;
  description: string;
  icon: IconName;
  thunk: ExportThunk;
}

interface Props {
  title: string;
  options: ShareOption[];
  onClose: () => void;
}

/** Stays open during an export and after a failure, so that it can be canceled or retried. */
export default function ShareOptionsSheet({ title, options, onClose }: Props): ReactElement {
  const { job, shareExport } = useShareExport(onClose);
  return (
    <Sheet title={title} onClose={onClose} footer={job && <ExportProgressPanel job={job} />}>
      <View>
        {options.map(({ label, description, icon, thunk }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ListRow
              title={label}
              accessibleName={label}
              subtitle={description}
              leading={<IconTile icon={icon} />}
              isDisabled={job !== null}
              onPress={() => shareExport(thunk)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
