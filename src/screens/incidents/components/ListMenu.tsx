import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionMenu, IconButton, type MenuAction } from '../../../components/ui';
import type { AppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/settings/slice';
import BackupSheet, { useLastBackupText } from './BackupSheet';
import RecoveryReportSheet from './RecoveryReportSheet';

interface Props {
  hasIncidents: boolean;
  onOpenFile: () => void;
}

/** The top bar's menu button, and the sheets that it opens. */
export default function ListMenu({ hasIncidents, onOpenFile }: Props): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const lastBackupText = useLastBackupText();
  const recoveryReport = useAppSelector(state => selectSettings(state).recoveryReport);
  const [sheetName, setSheetName] = useState<'menu' | 'backup' | 'recovery' | null>(null);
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
    ...(recoveryReport
      ? [
          {
            label: 'Damaged file',
            description: 'See what was recovered, share it or delete it',
            icon: 'alert' as const,
            onPress: () => setSheetName('recovery'),
          },
        ]
      : []),
    { label: 'About', icon: 'info', onPress: () => navigation.navigate('About') },
  ];
  return (
    <>
      <IconButton icon="more" label="More actions" onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <ActionMenu title="More actions" actions={actions} onClose={closeSheet} />
      )}
      {sheetName === 'recovery' && recoveryReport && (
        <RecoveryReportSheet report={recoveryReport} onClose={closeSheet} />
      )}
      {sheetName === 'backup' && <BackupSheet onClose={closeSheet} />}
    </>
  );
}
