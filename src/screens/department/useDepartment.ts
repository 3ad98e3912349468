import { showToast } from '../../components/ui';
import type { Department } from '../../domain/settings/department';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDepartment } from '../../redux/settings/slice';
import { changeDepartment } from '../../redux/settings/thunks';

interface DepartmentEditor {
  department: Department;
  /** Shows the change at once, and reports a failed write. */
  saveDepartment: (patch: Partial<Department>) => void;
}

export function useDepartment(): DepartmentEditor {
  const dispatch = useAppDispatch();
  return {
    department: useAppSelector(selectDepartment),
    saveDepartment: async patch => {
      const isSaved = await dispatch(changeDepartment(current => ({ ...current, ...patch })));
      if (!isSaved) {
        showToast('Not saved. Free up space; your next change here saves everything.', 'danger');
      }
    },
  };
}
