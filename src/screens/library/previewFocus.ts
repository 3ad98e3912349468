import { getCellRect } from '../../components/formPage/hitTest';
import type { PageFocus } from '../../components/formPage/pageView';
import type { ChecklistTemplate, FormTemplate } from '../../domain/template';

/** `targetId` is a field or task id. */
export function getPreviewFocus(
  template: FormTemplate | ChecklistTemplate,
  targetId: string | undefined,
): PageFocus | null {
  const items = 'tasks' in template ? template.tasks : template.fields;
  const target = items.find(({ id }) => id === targetId);
  return target ? { rect: getCellRect(target), mode: 'zoom', isHighlighted: true } : null;
}
