import { rgb, type RGB } from 'pdf-lib';

/** `hexColor` is `#RRGGBB`. */
export function parseColor(hexColor: string): RGB {
  const parseChannel = (start: number): number =>
    parseInt(hexColor.slice(start, start + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}
