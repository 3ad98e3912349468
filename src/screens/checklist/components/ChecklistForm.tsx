import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../../components/formPage/FormPageViewer';
import { findDirectHit, type PageTap } from '../../../components/formPage/hitTest';
import type { TapTarget } from '../../../components/formPage/tapRecognizer';
import { PageCheckMark } from '../../../components/formPage/PageMarks';
import PageText from '../../../components/formPage/PageText';
import { PrefillCaption, PrefillOverlay } from '../../../components/formPage/Prefill';
import EditPeriodSheet from '../../../components/period/EditPeriodSheet';
import { joinOfficers } from '../../../domain/activityLog/officers';
import { formatCheckTime } from '../../../domain/activityLog/tasks';
import type { ChecklistTask } from '../../../domain/formModel/template';
import { useLayout } from '../../../hooks/useLayout';
import { selectOfficers, selectRun } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useAppSelector } from '../../../redux/hooks';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';

interface Props {
  runKey: RunKey;
  onToggleTask: (task: ChecklistTask) => void;
  onOpenList: () => void;
}

/** In PDF points. */
const CHECK_BOX_MARGIN = 12;

export default function ChecklistForm(props: Props): ReactElement {
  const { runKey, onToggleTask, onOpenList } = props;
  const template = getChecklistTemplate(runKey.role);
  const officers = useAppSelector(state => selectOfficers(state, runKey));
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
      kind: isOnCheckBox ? 'taskCheckBox' : 'taskText',
      rect: task.cell,
      activate: () => onToggleTask(task),
    };
  }

  function renderOverlay(page: number): ReactElement {
    return (
      <>
        <PrefillOverlay
          template={template}
          page={page}
          periodId={runKey.periodId}
          officer={joinOfficers(officers)}
        />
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

interface OverlayProps {
  runKey: RunKey;
  task: ChecklistTask;
}

function TaskOverlay({ runKey, task }: OverlayProps): ReactElement {
  const isChecked = useAppSelector(state => selectRun(state, runKey)?.checks[task.id]?.checked);
  const timeText = useAppSelector(state => formatCheckTime(selectRun(state, runKey), task.id));
  return (
    <>
      {isChecked && <PageCheckMark box={task} />}
      {timeText !== '' && <PageText text={timeText} box={task.timeBox} />}
    </>
  );
}
