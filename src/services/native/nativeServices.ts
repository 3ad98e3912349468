import { Platform } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { captureView } from './captureView';
import { createDatabaseService } from './database';
import DateTimeDialog from './DateTimeDialog';
import DateTimeSpinner from './DateTimeSpinner';
import { files } from './files';
import PdfPageView from './PdfPageView';
import { shareFile } from './shareFile';
import { systemEvents } from './systemEvents';

export function createNativeServices(): DeviceServices {
  return {
    database: createDatabaseService(),
    files,
    systemEvents,
    shareFile,
    captureView,
    PdfPageView,
    DateTimePicker: Platform.OS === 'android' ? DateTimeDialog : DateTimeSpinner,
  };
}
