import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionMenu, IconButton, type MenuAction } from '../../../components/ui';
import type { AppNavigation } from '../../../navigation/routes';
import BackupSheet, { useLastBackupText } from './BackupSheet';

interface Props {
  hasIncidents: boolean;
  onOpenFile: () => void;
}

/** The top bar's menu button, and the sheets that it opens. */
export default function ListMenu({ hasIncidents, onOpenFile }: Props): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const lastBackupText = useLastBackupText();
  const [sheetName, setSheetName] = useState<'menu' | 'backup' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const actions: MenuAction[] = [
    {
      label: 'Open incident file',
      description: 'Take over, merge or restore',
      icon: 'receive',
      onPress: onOpenFile,
    },
    {
      label: 'Back up all incidents',
      description: lastBackupText,
      icon: 'share',
      isDisabled: !hasIncidents,
      onPress: () => setSheetName('backup'),
    },
    {
      label: 'My department',
      description: 'Your name, units, groups, hospitals and usual timers',
      icon: 'users',
      onPress: () => navigation.navigate('Department'),
    },
    { label: 'About', icon: 'info', onPress: () => navigation.navigate('About') },
  ];
  return (
    <>
      <IconButton icon="more" label="Menu" onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && <ActionMenu title="Menu" actions={actions} onClose={closeSheet} />}
      {sheetName === 'backup' && <BackupSheet onClose={closeSheet} />}
    </>
  );
}
