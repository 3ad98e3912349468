import { buildPackagePdf, buildPdf } from '../../../src/export/pdf/buildPdf';
import { layoutFormDocument } from '../../../src/export/pdf/layout/layoutForm';
import { advanceTimersAutomatically } from '../../support/clock';
import { createFakeFiles } from '../../support/fakeServices';
import { readPdfPages } from './readPdf';
import { getTimestamp } from './sampleForms';

beforeAll(advanceTimersAutomatically);

/** 2027-01-09 18:00. */
const GENERATED_AT = getTimestamp(600);

export function createPdfOptions(files = createFakeFiles()) {
  const { signal } = new AbortController();
  return { files, signal, onProgress: jest.fn() };
}

export async function buildDocumentBytes(layout, files?) {
  const { base64 } = await buildPdf(layout, createPdfOptions(files));
  return Buffer.from(base64, 'base64');
}

export function buildFormBytes(form, files?) {
  return buildDocumentBytes(layoutFormDocument(form, GENERATED_AT), files);
}

export async function buildFormPages(form) {
  return readPdfPages(await buildFormBytes(form));
}

export async function buildPackageBytes(incidentPackage, options = createPdfOptions()) {
  const { base64 } = await buildPackagePdf(incidentPackage, GENERATED_AT, options);
  return Buffer.from(base64, 'base64');
}

export async function buildPackagePages(incidentPackage) {
  return readPdfPages(await buildPackageBytes(incidentPackage));
}
