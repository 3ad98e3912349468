import { defineSketchSection } from '../../forms/schema';

/** A one-page form whose sketch takes up whatever `blocks` leave. */
export function defineForm(...blocks) {
  const sections = [
    { id: 'scene', title: 'Scene', blocks },
    defineSketchSection('Sketch', 'northArrow', 'Show the scene.'),
  ];
  return { code: 'CW-A', title: 'Test form', shortTitle: 'Test', pages: [sections] };
}
