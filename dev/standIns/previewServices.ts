import type { DeviceServices } from '../../src/services/deviceServices';
import { captureView } from './captureView';
import { database } from './database';
import DateTimePicker from './DateTimePicker';
import { downloadFile, files } from './files';
import PdfPageView from './PdfPageView';
import { systemEvents } from './systemEvents';

export const previewServices: DeviceServices = {
  database,
  files,
  systemEvents,
  shareFile: downloadFile,
  captureView,
  PdfPageView,
  DateTimePicker,
};
