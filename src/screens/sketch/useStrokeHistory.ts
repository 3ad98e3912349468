import { useState } from 'react';
import type { Stroke } from '../../domain/sketch/stroke';
import type { RouteParams } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { selectDrawing } from '../../redux/worksheets/selectors';
import { setStrokes } from '../../redux/worksheets/thunks';

const MAX_UNDO_COUNT = 200;

export interface StrokeHistory {
  /** Saves the result as one undo step, unless it neither adds nor removes a stroke. */
  editStrokes(edit: (strokes: Stroke[]) => Stroke[]): void;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit(): void;
  redoEdit(): void;
}

export function useStrokeHistory(sketch: RouteParams['Sketch']): StrokeHistory {
  const { periodId, templateCode, fieldId } = sketch;
  const store = useAppStore();
  const [undoStack, setUndoStack] = useState<Stroke[][]>([]);
  const [redoStack, setRedoStack] = useState<Stroke[][]>([]);

  // Two quick strokes can end before the next render, so each edit reads the store itself.
  function getStrokes(): Stroke[] {
    return selectDrawing(store.getState(), periodId, templateCode, fieldId).strokes;
  }

  function saveStrokes(strokes: Stroke[]): void {
    store.dispatch(setStrokes(periodId, templateCode, fieldId, strokes));
  }

  function editStrokes(edit: (strokes: Stroke[]) => Stroke[]): void {
    const strokes = getStrokes();
    const editedStrokes = edit(strokes);
    if (editedStrokes.length !== strokes.length) {
      setUndoStack(stack => [...stack, strokes].slice(-MAX_UNDO_COUNT));
      setRedoStack([]);
      saveStrokes(editedStrokes);
    }
  }

  function undoEdit(): void {
    setUndoStack(undoStack.slice(0, -1));
    setRedoStack([...redoStack, getStrokes()]);
    saveStrokes(undoStack.at(-1)!);
  }

  function redoEdit(): void {
    setRedoStack(redoStack.slice(0, -1));
    setUndoStack([...undoStack, getStrokes()]);
    saveStrokes(redoStack.at(-1)!);
  }

  return {
    editStrokes,
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    undoEdit,
    redoEdit,
  };
}
