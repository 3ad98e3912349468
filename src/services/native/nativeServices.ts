import { Platform } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { keepScreenOn, vibrate } from './alerts';
import { captureView } from './captureView';
import { createDatabaseService } from './database';
import DateTimeDialog from './DateTimeDialog';
import DateTimeSpinner from './DateTimeSpinner';
import { files } from './files';
import { createIncomingFiles, type NativeIncomingFiles } from './incomingFiles';
import PdfPageView from './PdfPageView';
import { shareFile } from './shareFile';
import { systemEvents } from './systemEvents';

interface NativeServices extends DeviceServices {
  incomingFiles: NativeIncomingFiles;
}

export function createNativeServices(): NativeServices {
  return {
    database: createDatabaseService(),
    files,
    incomingFiles: createIncomingFiles(),
    systemEvents,
    vibrate,
    keepScreenOn,
    shareFile,
    captureView,
    PdfPageView,
    DateTimePicker: Platform.OS === 'android' ? DateTimeDialog : DateTimeSpinner,
  };
}
