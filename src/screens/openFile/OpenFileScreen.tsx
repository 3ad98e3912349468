import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFilePicker } from '../../components/incidentFile/incomingFiles';
import ExportProgressPanel from '../../components/share/ExportProgressPanel';
import {
  BottomBar,
  Button,
  EmptyState,
  LoadingState,
  Screen,
  showToast,
  TopBar,
} from '../../components/ui';
import { MAX_FILE_MEGABYTES, MAX_NESTING_DEPTH } from '../../domain/incidentFile/incidentFile';
import { formatRecentTime } from '../../domain/time/timestamp';
import type { AppNavigation, ScreenProps } from '../../navigation/routes';
import type { OpenedFile } from '../../redux/incidentFile/importThunks';
import FileReview from './components/FileReview';
import { getImportTexts } from './planText';
import { useOpenedFile, type OpenFailure } from './useOpenedFile';

const FAILURE_TEXTS: Record<OpenFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Could not read the file',
    message: 'Save it to this device, then open it again.',
  },
  foreign: {
    title: 'Not an incident file',
    message: 'Tailboard opens the files that Send incident and Back up all incidents make.',
  },
  truncated: {
    title: 'The file is incomplete',
    message: 'Its end is missing, as after an interrupted download. Get it again.',
  },
  invalid: {
    title: 'The file is damaged',
    message: 'Part of it was altered after it was sent. Ask for a new copy.',
  },
  newer: {
    title: 'The file is from a newer Tailboard',
    message: 'Update the app, then open the file again.',
  },
  tooLarge: {
    title: 'The file is too large',
    message: `An incident file has at most ${MAX_FILE_MEGABYTES} MB.`,
  },
  tooDeep: {
    title: 'The file is nested too deeply',
    message: `An incident file has at most ${MAX_NESTING_DEPTH} levels. Ask for a new copy.`,
  },
  storage: {
    title: 'Could not read the saved entries',
    message: 'The file could not be compared with this device. Open it again.',
  },
};

function getSenderText({ sentBy, sentAt }: OpenedFile): string {
  const timeText = formatRecentTime(sentAt, Date.now());
  return sentBy ? `From ${sentBy} · sent ${timeText}` : `Sent ${timeText}`;
}

function OpenFile({ fileId }: { fileId: string }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { file, failure, progress, answerQuestion } = useOpenedFile(fileId);
  const pickFile = useFilePicker(params => navigation.navigate('OpenFile', params));

  function showImportedFile({ plans }: OpenedFile): void {
    showToast(getImportTexts(plans).toast, 'success');
    if (plans.length === 1) {
      const params = { incidentId: plans[0]!.remote.incident.id };
      navigation.reset({
        index: 1,
        routes: [{ name: 'Incidents' }, { name: 'IncidentDetail', params }],
      });
    } else {
      navigation.popTo(plans.length === 0 ? 'Department' : 'Incidents');
    }
  }

  return (
    <Screen>
      <TopBar
        title="Open incident file"
        subtitle={file && getSenderText(file)}
        backKind="close"
        onBack={navigation.goBack}
      />
      {file && (
        <FileReview
          file={file}
          onAnswer={answerQuestion}
          onImported={showImportedFile}
          onClose={navigation.goBack}
        />
      )}
      {failure && (
        <EmptyState
          icon="alert"
          tone="danger"
          title={FAILURE_TEXTS[failure].title}
          message={`${FAILURE_TEXTS[failure].message} Nothing on this device was changed.`}
        >
          <Button label="Choose a file" icon="document" onPress={pickFile} />
        </EmptyState>
      )}
      {!file && !failure && (
        <>
          <LoadingState label="Reading the file" />
          <BottomBar>
            <ExportProgressPanel
              label="Reading progress"
              job={{ progress, cancelExport: navigation.goBack }}
            />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}

/** A file that arrives while another is shown replaces it. */
export default function OpenFileScreen({ route }: ScreenProps<'OpenFile'>): ReactElement {
  return <OpenFile key={route.params.fileId} fileId={route.params.fileId} />;
}
