import type { Page } from '@playwright/test';
import { captureSharedFile, getButton } from './app';

/** Starts on Incident Detail. */
export async function sendIncident(page: Page) {
  await getButton(page, 'More actions').click();
  await getButton(page, 'Send incident').click();
  return captureSharedFile(page, 'Send file');
}

/** Starts on Incidents. The file has neither its name nor its type, as after some mail apps. */
export async function pickIncidentFile(page: Page, bytes: Buffer) {
  await getButton(page, 'More actions').click();
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, /^Open incident file/).click();
  await (
    await chooserEvent
  ).setFiles({ name: 'attachment.txt', mimeType: 'text/plain', buffer: bytes });
}

/** As a tap on the file in another app does. */
export function receiveFile(page: Page, content: Buffer | string) {
  return page.evaluate(text => window.previewControls.receiveFile(text), String(content));
}
