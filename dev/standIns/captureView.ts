import type { View } from 'react-native';
import type { Size } from '../../src/domain/formModel/geometry';
import { throwIfFaultActive } from './faults';

/** Rasterizes the view's SVG children, which is all that the app captures. */
export async function captureView(view: View, pixelSize: Size): Promise<string> {
  throwIfFaultActive('viewCapture');
  const canvas = Object.assign(document.createElement('canvas'), pixelSize);
  // In react-native-web a View's ref is its DOM element.
  for (const svg of (view as unknown as HTMLElement).querySelectorAll('svg')) {
    const image = new Image();
    const markup = new XMLSerializer().serializeToString(svg);
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();
    canvas.getContext('2d')!.drawImage(image, 0, 0, pixelSize.width, pixelSize.height);
  }
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}
