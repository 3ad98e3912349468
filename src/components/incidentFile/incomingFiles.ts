import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { createId } from '../../domain/utils/id';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AppNavigation, RouteParams } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';
import type { IncomingFile } from '../../services/deviceServices';
import { logError } from '../../services/errorLog';
import { useServices } from '../../services/ServicesContext';

type FileParams = RouteParams['OpenFile'];

/** Route params must be serializable, so a file is held here until `takePendingFile`. */
const pendingFiles = new Map<string, IncomingFile>();

function addPendingFile(file: IncomingFile): FileParams {
  const fileId = createId();
  pendingFiles.set(fileId, file);
  return { fileId };
}

/** Returns params without a pending file, for which the screen reports a read failure. */
function handleFileError(error: unknown): FileParams {
  logError('receiveFile', error);
  return { fileId: createId() };
}

export function takePendingFile(fileId: string): IncomingFile | undefined {
  const file = pendingFiles.get(fileId);
  pendingFiles.delete(fileId);
  return file;
}

/** Returns a function that opens the system's file picker. `onPicked` is not called after Cancel. */
export function useFilePicker(onPicked: (params: FileParams) => void): () => void {
  const { incomingFiles } = useServices();
  return useAsyncAction(async () => {
    const params = await incomingFiles
      .pickFile()
      .then(file => file && addPendingFile(file), handleFileError);
    if (params) {
      onPicked(params);
    }
  }).runAction;
}

/** Opens each file that another app sends. Call it from a screen that stays mounted. */
export function useReceivedFiles(): void {
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const { incomingFiles } = useServices();

  useEffect(() => {
    async function openScreen(params: FileParams): Promise<void> {
      await dispatch(flushChanges());
      navigation.navigate('OpenFile', params);
    }
    return incomingFiles.subscribeToReceivedFiles(
      file => openScreen(addPendingFile(file)),
      error => openScreen(handleFileError(error)),
    );
  }, [navigation, dispatch, incomingFiles]);
}
