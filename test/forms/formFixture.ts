import { defineMultiline } from '../../forms/schema';

/** A one-page form whose notes box takes up whatever `blocks` leave. */
export function defineForm(...blocks) {
  const sections = [
    { id: 'scene', title: 'Scene', blocks },
    { id: 'notes', title: 'Notes', blocks: [[defineMultiline('text', 'Notes', 15)]] },
  ];
  return { code: 'CW-A', title: 'Test form', shortTitle: 'Test', pages: [sections] };
}
