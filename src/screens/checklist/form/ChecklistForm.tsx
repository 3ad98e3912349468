import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../../components/formPage/FormPageViewer';
import { findDirectHit } from '../../../components/formPage/hitTest';
import type { PageTap, TapTarget } from '../../../components/formPage/pageTypes';
import PrefillCaption from '../../../components/formPage/PrefillCaption';
import PrefillOverlay from '../../../components/formPage/PrefillOverlay';
import EditPeriodSheet from '../../../components/period/EditPeriodSheet';
import { useLayout } from '../../../hooks/useLayout';
import type { RunKey } from '../../../redux/checklists/selectors';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import type { TaskActions } from '../useTaskActions';
import TaskOverlay from './TaskOverlay';

interface Props {
  runKey: RunKey;
  actions: TaskActions;
  appearanceCount: number;
  onOpenList: () => void;
}

/** In PDF points. */
const CHECK_BOX_MARGIN = 12;

export default function ChecklistForm(props: Props): ReactElement {
  const { runKey, actions, appearanceCount, onOpenList } = props;
  const template = getChecklistTemplate(runKey.role);
  const { isLandscape } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [isEditingPeriod, setIsEditingPeriod] = useState(false);

  function findTapTarget(tap: PageTap): TapTarget | null {
    const task = findDirectHit(template.tasks, tap);
    if (!task) {
      return null;
    }
    // Task rows cover the page, so a double tap on a task's text must still zoom.
    const isOnCheckBox = tap.x <= task.x + task.w + CHECK_BOX_MARGIN;
    return {
      rect: task.cell,
      isToggle: true,
      isImmediate: isOnCheckBox,
      activate: () => actions.toggleTask(task),
    };
  }

  function renderOverlay(page: number): ReactElement {
    return (
      <>
        <PrefillOverlay template={template} page={page} periodId={runKey.periodId} />
        {template.tasks
          .filter(task => task.page === page)
          .map(task => (
            <TaskOverlay key={task.id} runKey={runKey} task={task} />
          ))}
      </>
    );
  }

  return (
    <View style={[commonStyles.fill, !isLandscape && { paddingBottom: bottom }]}>
      <FormPageViewer
        template={template}
        appearanceCount={appearanceCount}
        renderOverlay={renderOverlay}
        findTapTarget={findTapTarget}
        caption={<PrefillCaption onEditPeriod={() => setIsEditingPeriod(true)} />}
        controls={isLandscape ? 'floating' : 'bar'}
        onOpenList={onOpenList}
      />
      {isEditingPeriod && (
        <EditPeriodSheet periodId={runKey.periodId} onClose={() => setIsEditingPeriod(false)} />
      )}
    </View>
  );
}
