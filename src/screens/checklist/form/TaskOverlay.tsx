import type { ReactElement } from 'react';
import { PageCheckMark } from '../../../components/formPage/PageMarks';
import PageText from '../../../components/formPage/PageText';
import { formatCheckTime } from '../../../domain/activityLog/tasks';
import type { ChecklistTask } from '../../../domain/template';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
}

export default function TaskOverlay({ runKey, task }: Props): ReactElement | null {
  const checkTime = useAppSelector(state => formatCheckTime(selectRun(state, runKey), task.id));
  if (!checkTime) {
    return null;
  }
  return (
    <>
      <PageCheckMark box={task} />
      <PageText text={checkTime} box={task.timeBox} />
    </>
  );
}
