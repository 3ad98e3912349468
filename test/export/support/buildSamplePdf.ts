import { buildFormPdf, buildPackagePdf } from '../../../src/export/pdf/buildPdf';
import { advanceTimersAutomatically } from '../../support/clock';
import { createFakeFiles } from '../../support/fakeServices';
import { readPdfPages } from './readPdf';
import { getTimestamp } from './sampleForms';

beforeAll(advanceTimersAutomatically);

/** The generation time is 2027-01-09 18:00. */
export function createPdfOptions(files = createFakeFiles()) {
  const { signal } = new AbortController();
  return { files, generatedAt: getTimestamp(600), signal, onProgress: jest.fn() };
}

export async function buildFormBytes(form, files?) {
  return Buffer.from(await buildFormPdf(form, createPdfOptions(files)), 'base64');
}

export async function buildFormPages(form) {
  return readPdfPages(await buildFormBytes(form));
}

export async function buildPackageBytes(incidentPackage) {
  return Buffer.from(await buildPackagePdf(incidentPackage, createPdfOptions()), 'base64');
}

export async function buildPackagePages(incidentPackage) {
  return readPdfPages(await buildPackageBytes(incidentPackage));
}
