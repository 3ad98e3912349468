import type { Rect } from '../../src/domain/formModel/geometry';
import type { ChecklistTemplate, WorksheetTemplate } from '../../src/domain/formModel/template';
import { resolveOperand, type Formula } from '../../src/domain/formulas/formula';

interface TapTarget {
  id: string;
  page: number;
  cell: Rect;
}

function assertUniqueIds(items: { id: string }[], title: string): void {
  const ids = new Set<string>();
  for (const { id } of items) {
    if (ids.has(id)) {
      throw new Error(`Duplicate id "${id}" in "${title}"`);
    }
    ids.add(id);
  }
}

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

function assertNoOverlap(targets: TapTarget[], title: string): void {
  targets.forEach((target, index) => {
    const overlapped = targets
      .slice(index + 1)
      .find(other => other.page === target.page && isOverlapping(other.cell, target.cell));
    if (overlapped) {
      throw new Error(`Box "${target.id}" overlaps box "${overlapped.id}" in "${title}"`);
    }
  });
}

function getOperands(formula: Formula): string[] {
  switch (formula.kind) {
    case 'sum':
      return formula.operands;
    case 'difference':
      return [formula.minuend, formula.subtrahend];
    case 'timeAfter':
      return [formula.start, formula.minutes];
    case 'minutesBetween':
      return [formula.start, formula.end];
    case 'columnSum':
    case 'rowCount': {
      const summedIds = formula.kind === 'columnSum' ? formula.columnIds : [];
      const { filled = [], blank = [] } = formula.where ?? {};
      const nameIds = formula.distinctBy ? [formula.distinctBy] : [];
      return [...summedIds, ...nameIds, ...filled, ...blank].map(
        columnId => `${formula.tableId}.1.${columnId}`,
      );
    }
    default:
      return [];
  }
}

/** A misspelled operand would otherwise read as a blank value and give a wrong total. */
function assertReferencesExist({ fields, tables, title }: WorksheetTemplate): void {
  const operandIds = fields.flatMap(({ formula, spanStart = [], carriesUntil = [], row }) =>
    (formula ? getOperands(formula) : [])
      .concat(spanStart, carriesUntil)
      .map(operand => resolveOperand(operand, row)),
  );
  const unitColumnIds = tables.flatMap(({ id, unitColumns = {} }) =>
    Object.values(unitColumns)
      .flat()
      .map(columnId => `${id}.1.${columnId}`),
  );
  const fieldIds = new Set(fields.map(field => field.id));
  const unknownId = [...operandIds, ...unitColumnIds].find(id => !fieldIds.has(id));
  if (unknownId) {
    throw new Error(`Reference to unknown field "${unknownId}" in "${title}"`);
  }
}

export function validateTemplate(template: WorksheetTemplate | ChecklistTemplate): void {
  const targets = [...template.fields, ...('tasks' in template ? template.tasks : [])];
  assertUniqueIds(template.sections, template.title);
  assertUniqueIds(targets, template.title);
  assertNoOverlap(targets, template.title);
  if ('tables' in template) {
    assertReferencesExist(template);
  }
}
