import { defineText, defineTime } from './cells';
import type { RowBlock, SectionDefinition, SketchBlock, TaskDefinition } from './definition';

const SIGN_OFF_TIME_SPAN = 1.25;

export function defineSketchSection(
  title: string,
  area: Omit<SketchBlock, 'kind'>,
  prompt: string,
): SectionDefinition {
  return { id: 'sketch', title, prompt, carriesOver: true, blocks: [{ kind: 'sketch', ...area }] };
}

/** A name and a time for each reviewer. `titles` is keyed by the reviewer's id. */
export function defineSignOffRow(titles: Record<string, string>): RowBlock {
  const nameSpan = 12 / Object.keys(titles).length - SIGN_OFF_TIME_SPAN;
  return Object.entries(titles).flatMap(([id, title]) => [
    defineText(`${id}Name`, `${title} name`, { span: nameSpan, heading: title }),
    defineTime(`${id}Time`, `${title} time`, { span: SIGN_OFF_TIME_SPAN, heading: 'Time' }),
  ]);
}

export function defineTaskSection(
  id: string,
  title: string,
  tasks: TaskDefinition[],
): SectionDefinition {
  return { id, title, blocks: [{ kind: 'tasks', tasks }] };
}

/** Printed text in two columns. `entries` is keyed by the text of the first. */
export function defineReferenceSection(
  title: string,
  entries: Record<string, string>,
): SectionDefinition {
  return {
    id: 'reference',
    title,
    isReference: true,
    blocks: [
      {
        kind: 'grid',
        rows: Object.entries(entries).map(([term, description]) => [
          { kind: 'caption', style: 'rowHeading', label: term, span: 1 },
          { kind: 'caption', style: 'body', label: description, span: 5 },
        ]),
      },
    ],
  };
}
