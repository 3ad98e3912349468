import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import Divider from './Divider';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Props {
  title: string;
  /** Wraps to any length. */
  description?: string;
  actions: MenuAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export default function ActionMenu({ title, description, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider />}
            <ListRow
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={
                <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />
              }
              isDisabled={action.isDisabled}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
