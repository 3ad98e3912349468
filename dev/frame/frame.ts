const STAGE_PADDING = 56;

const stage = document.querySelector<HTMLElement>('#stage')!;
const device = document.querySelector<HTMLIFrameElement>('#device')!;
const deviceOptions = document.querySelector<HTMLElement>('#devices')!;
const loadSamplesButton = document.querySelector<HTMLButtonElement>('#load-samples')!;

/** An iframe gives the app its own window size, which is what its layouts read. */
function resizeDevice(): void {
  const selectedOption = deviceOptions.querySelector<HTMLInputElement>(':checked')!;
  const [width, height] = selectedOption.value.split('x').map(Number) as [number, number];
  const scale = Math.min(
    1,
    (stage.clientWidth - STAGE_PADDING) / width,
    (stage.clientHeight - STAGE_PADDING) / height,
  );
  Object.assign(device.style, { width: `${width}px`, height: `${height}px`, scale });
}

async function loadSamples(): Promise<void> {
  loadSamplesButton.disabled = true;
  try {
    await device.contentWindow!.previewControls.loadSampleIncidents();
  } finally {
    loadSamplesButton.disabled = false;
  }
}

window.addEventListener('resize', resizeDevice);
deviceOptions.addEventListener('change', resizeDevice);
loadSamplesButton.addEventListener('click', loadSamples);
resizeDevice();
