import type { DeviceServices } from '../../src/services/deviceServices';
import { keepScreenOn, vibrate } from './alerts';
import { captureView } from './captureView';
import { database } from './database';
import DateTimePicker from './DateTimePicker';
import { downloadFile, files } from './files';
import { incomingFiles } from './incomingFiles';
import PdfPageView from './PdfPageView';
import { systemEvents } from './systemEvents';

export const previewServices: DeviceServices = {
  database,
  files,
  incomingFiles,
  systemEvents,
  vibrate,
  keepScreenOn,
  shareFile: downloadFile,
  captureView,
  PdfPageView,
  DateTimePicker,
};
