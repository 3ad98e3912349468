import { createRoot } from 'react-dom/client';
import App from '../App';
import { deviceControls } from './previewControls';
import { sqliteWorker } from './standIns/database';
import { addCurrentlyFocusedInput, keepInputFocusOnClick } from './standIns/keyboard';
import { previewServices } from './standIns/previewServices';

const root = createRoot(document.querySelector('#root')!);

function showNotice(message: string): void {
  root.render(<p className="notice">{message}</p>);
}

function showApp(): void {
  root.render(<App services={previewServices} />);
}

/** Unmounts the app first, so that nothing else uses the database meanwhile. */
async function loadSampleIncidents(): Promise<void> {
  showNotice('Loading sample incidents…');
  const { storeSampleIncidents } = await import('./samples/storeSampleIncidents');
  await storeSampleIncidents(await previewServices.database.openRepository());
  showApp();
}

async function startPreview(): Promise<void> {
  const { held: heldLocks = [] } = await navigator.locks.query();
  if (heldLocks.length > 0) {
    showNotice('Tailboard is open in another tab. Close that tab to continue here.');
  }
  // A phone has its fonts before the first layout.
  await Promise.all([sqliteWorker.initialize(), ...[...document.fonts].map(font => font.load())]);
  window.previewControls = { ...deviceControls, loadSampleIncidents };
  keepInputFocusOnClick();
  addCurrentlyFocusedInput();
  showApp();
}

startPreview();
