import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ExportThunk } from '../../redux/share/thunks';
import type { IconName } from '../icons/iconPaths';
import { Divider, IconTile, ListRow, Sheet } from '../ui';
import ExportProgressPanel from './ExportProgressPanel';
import { useShareExport } from './useShareExport';

/** An option either shares the file of `thunk`, or opens a further sheet in `onPress`. */
export type ShareOption = {
  label: string;
  description: string;
  icon: IconName;
} & ({ thunk: ExportThunk } | { onPress: () => void });

interface Props {
  title: string;
  options: ShareOption[];
  onClose: () => void;
  /** Choices that apply to the options, shown after them. */
  children?: ReactNode;
}

/** Stays open during an export and after a failure, so that it can be canceled or retried. */
export default function ShareOptionsSheet(props: Props): ReactElement {
  const { title, options, onClose, children } = props;
  const { job, shareExport } = useShareExport(onClose);
  return (
    <Sheet title={title} onClose={onClose} footer={job && <ExportProgressPanel job={job} />}>
      <View>
        {options.map((option, index) => (
          <Fragment key={option.label}>
            {index > 0 && <Divider />}
            <ListRow
              title={option.label}
              accessibleName={option.label}
              subtitle={option.description}
              leading={<IconTile icon={option.icon} />}
              isDisabled={job !== null}
              onPress={'thunk' in option ? () => shareExport(option.thunk) : option.onPress}
            />
          </Fragment>
        ))}
        {children}
      </View>
    </Sheet>
  );
}
