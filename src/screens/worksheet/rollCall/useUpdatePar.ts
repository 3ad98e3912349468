import type { FieldValues } from '../../../domain/worksheet';
import { useAppDispatch } from '../../../redux/hooks';
import { updatePar } from '../../../redux/rollCall/thunks';

export function useUpdatePar(
  periodId: string,
): (getPatch: (values: FieldValues) => FieldValues) => void {
  const dispatch = useAppDispatch();
  return getPatch => dispatch(updatePar(periodId, getPatch));
}
