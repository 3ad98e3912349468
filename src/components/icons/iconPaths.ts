function getCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

const CIRCLE_PATH = getCirclePath(12, 12, 9);
const MAGNIFIER_PATH = `${getCirclePath(11, 11, 7)}M16.2 16.2l4.3 4.3`;
const PAGE_PATH = 'M14 3H7a2 2 0 0 0 -2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2 -2V8zM14 3v5h5';

/** Outlines on a 24-unit grid. */
export const iconPaths = {
  alert: 'M12 3.8L21.5 20h-19zM12 10v4.2M12 17.1v0.1',
  arrowUp: 'M12 20V4.5M5.5 11L12 4.5l6.5 6.5',
  book: 'M12 7c-1.5-1.4-4-2-9-2v13c5 0 7.5 0.6 9 2c1.5-1.4 4-2 9-2V5c-5 0-7.5 0.6-9 2v13',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1 -2 2H6a2 2 0 0 1 -2 -2V7a2 2 0 0 1 2 -2zM4 10h16M8 3v4M16 3v4',
  check: 'M5 12.5l4.7 4.7L19 7.5',
  chevronDown: 'M5.5 9l6.5 6.5L18.5 9',
  chevronLeft: 'M15 5l-7 7l7 7',
  chevronRight: 'M9 5l7 7l-7 7',
  chevronUp: 'M5.5 15L12 8.5l6.5 6.5',
  clipboard:
    'M9 5H7a2 2 0 0 0 -2 2v12a2 2 0 0 0 2 2h10a2 2 0 0 0 2 -2V7a2 2 0 0 0 -2 -2h-2M9 3h6v4H9zM9 14l2.2 2.2L15.2 12',
  clock: `${CIRCLE_PATH}M12 7v5l3.2 2`,
  close: 'M6 6l12 12M18 6L6 18',
  copy: 'M11 9h8a2 2 0 0 1 2 2v8a2 2 0 0 1 -2 2h-8a2 2 0 0 1 -2 -2v-8a2 2 0 0 1 2 -2zM5 15a2 2 0 0 1 -2 -2V5a2 2 0 0 1 2 -2h8a2 2 0 0 1 2 2',
  document: PAGE_PATH,
  eraser: 'M8.5 20L3.5 15L14 4.5l7 7l-8.5 8.5M8.5 20H20M8.5 10l7 7',
  flame:
    'M12 2.8c0.8 3.8 6 6.6 6 12.2a6 6 0 0 1 -12 0c0-2.2 0.9-3.8 2.2-5.2c0.3 1.4 1 2.3 2 2.7C9.8 9 10.3 5.6 12 2.8z',
  gauge: 'M5 19a9.2 9.2 0 1 1 14 0zM12 14l4-5M6.5 13h0.1M8.2 9h0.1M12 7.4h0.1',
  hand: 'M8 14V6a1.5 1.5 0 0 1 3 0v5V4.5a1.5 1.5 0 0 1 3 0V11V6a1.5 1.5 0 0 1 3 0v6V9a1.5 1.5 0 0 1 3 0v5.5c0 4-2.5 6.5-6.5 6.5c-3 0-4.5-1-6-3l-3.3-4.5a1.5 1.5 0 0 1 2.3 -1.9z',
  hardHat: 'M3 16h18v3H3zM5 16v-2a7 7 0 0 1 5 -6.7M19 16v-2a7 7 0 0 0 -5 -6.7M10 11V5h4v6',
  hazmat: 'M12 2.5l9.5 9.5l-9.5 9.5L2.5 12zM7.25 7.25l9.5 9.5M16.75 7.25l-9.5 9.5',
  info: `${CIRCLE_PATH}M12 11v5.5M12 7.7v0.1`,
  link: 'M10 14a4.2 4.2 0 0 0 6 0l3.3-3.3a4.2 4.2 0 0 0 -6 -6L12 6M14 10a4.2 4.2 0 0 0 -6 0l-3.3 3.3a4.2 4.2 0 0 0 6 6L12 18',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h0.6M4 12h0.6M4 18h0.6',
  lock: 'M7 10.5h10a2 2 0 0 1 2 2V19a2 2 0 0 1 -2 2H7a2 2 0 0 1 -2 -2v-6.5a2 2 0 0 1 2 -2zM8 10.5V7a4 4 0 0 1 8 0v3.5M12 14.7v2',
  medical: 'M9 3.5h6V9h5.5v6H15v5.5H9V15H3.5V9H9z',
  megaphone: 'M3 9.5v5h4l10 4.5V5L7 9.5zM7 14.5l1 5.5M20.5 10v4',
  minus: 'M5 12h14',
  more: [5, 12, 19].map(centerY => getCirclePath(12, centerY, 0.7)).join(''),
  pencil: 'M4 20l1-4.5L16 4.5a2.4 2.4 0 0 1 3.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  plus: 'M12 5v14M5 12h14',
  printer:
    'M7 8V3h10v5M7 17H5a2 2 0 0 1 -2 -2v-5a2 2 0 0 1 2 -2h14a2 2 0 0 1 2 2v5a2 2 0 0 1 -2 2h-2M7 13.5h10V21H7z',
  radio:
    'M9 8h6a2 2 0 0 1 2 2v9.5a2 2 0 0 1 -2 2H9a2 2 0 0 1 -2 -2V10a2 2 0 0 1 2 -2zM9.5 8V2.5M14.5 8V6M10.3 12.5h3.4M10.3 16h3.4',
  receive: 'M12 3v12M8 11l4 4l4-4M5 14v7h14v-7',
  redo: 'M15.5 4.5L20 9l-4.5 4.5M20 9H9.5a5.25 5.25 0 0 0 0 10.5H13',
  repeat: 'M19.5 14.5A8 8 0 1 1 18.5 7.3L20 9.5M20 4v5.5h-5.5',
  search: MAGNIFIER_PATH,
  share: 'M12 15V3M8 7l4-4l4 4M7.5 11H5v10h14V11h-2.5',
  shield: 'M12 3l7.5 2.8v5.7c0 4.6-3 8-7.5 9.5c-4.5-1.5-7.5-4.9-7.5-9.5V5.8z',
  stop: 'M6 6h12v12H6z',
  stylus: 'M5 18l1.2-3.8L17 3.5a1.8 1.8 0 0 1 2.5 2.5L8.8 16.8zM10 20.5c3-3 4 1.5 9-1',
  textFile: `${PAGE_PATH}M9 12.5h6M9 16.5h6`,
  trash: 'M4 7h16M9.5 7V4h5v3M6 7l1 13.5h10L18 7',
  undo: 'M8.5 4.5L4 9l4.5 4.5M4 9h10.5a5.25 5.25 0 0 1 0 10.5H11',
  user: `${getCirclePath(12, 7.5, 4)}M4.5 20.5c0-3.5 3-5.5 7.5-5.5s7.5 2 7.5 5.5`,
  users: `${getCirclePath(9, 8, 3.5)}M2.5 20c0-3.3 2.6-5.2 6.5-5.2s6.5 1.9 6.5 5.2M16 4.7a3.5 3.5 0 0 1 0 6.6M18.2 15.2c2 0.8 3.3 2.4 3.3 4.8`,
  zoomIn: `${MAGNIFIER_PATH}M8 11h6M11 8v6`,
  zoomOut: `${MAGNIFIER_PATH}M8 11h6`,
};

export type IconName = keyof typeof iconPaths;
