import { useState } from 'react';
import { PEN_WIDTHS, type Stroke } from '../../domain/sketch/stroke';

type Tool = 'pen' | 'eraser' | 'move';
export type Pen = Pick<Stroke, 'color' | 'width'>;
type StylusMode = 'undetected' | 'stylusOnly' | 'stylusAndFinger';

export interface SketchTools {
  tool: Tool;
  pen: Pen;
  stylusMode: StylusMode;
  selectPen(change: Partial<Pen>): void;
  /** Selects the tool, or the pen if the tool is already selected. */
  toggleTool(tool: Tool): void;
  detectStylus(): void;
  toggleStylusOnly(): void;
}

export function useSketchTools(isZoomed: boolean): SketchTools {
  const [tool, setTool] = useState<Tool>('pen');
  const [pen, setPen] = useState<Pen>({ color: 'black', width: PEN_WIDTHS.medium });
  const [stylusMode, setStylusMode] = useState<StylusMode>('undetected');

  if (tool === 'move' && !isZoomed) {
    setTool('pen');
  }

  return {
    tool,
    pen,
    stylusMode,
    selectPen(change) {
      setPen({ ...pen, ...change });
      setTool('pen');
    },
    toggleTool: toggledTool => setTool(toggledTool === tool ? 'pen' : toggledTool),
    detectStylus: () => setStylusMode(mode => (mode === 'undetected' ? 'stylusOnly' : mode)),
    toggleStylusOnly: () =>
      setStylusMode(stylusMode === 'stylusOnly' ? 'stylusAndFinger' : 'stylusOnly'),
  };
}
