import { useState, type ReactElement } from 'react';
import ChoiceGrid from '../../../../components/ChoiceGrid';
import { Button, Sheet } from '../../../../components/ui';
import { useStampEvent, type BoardProps } from '../../../../components/useBoardEdits';
import {
  declareStrategy,
  getStrategyMode,
  STRATEGY_MODES,
  STRATEGY_NAMES,
  type StrategyMode,
} from '../../../../domain/board/strategy';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import ParOfferDialog from '../ParOfferDialog';

export default function StrategyButton(board: BoardProps): ReactElement {
  const stampEvent = useStampEvent(board.incident);
  const [overlay, setOverlay] = useState<'choice' | 'parOffer' | null>(null);
  const currentMode = getStrategyMode(board.data);
  const closeOverlay = (): void => setOverlay(null);

  function chooseMode(mode: StrategyMode): void {
    const hasChanged = stampEvent(`${STRATEGY_NAMES[mode]} strategy`, (edit, target) =>
      declareStrategy(edit, target, mode),
    );
    setOverlay(hasChanged && mode === 'defensive' ? 'parOffer' : null);
  }

  return (
    <>
      <Button
        label={currentMode ? STRATEGY_NAMES[currentMode] : 'Strategy'}
        trailingIcon="chevronDown"
        variant="inverse"
        isCompact
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => setOverlay('choice')}
      />
      {overlay === 'choice' && (
        <Sheet
          title="Strategy"
          subtitle="Each change is saved with its time"
          onClose={closeOverlay}
        >
          <ChoiceGrid
            choices={STRATEGY_MODES}
            columnCount={2}
            selectedChoice={currentMode}
            getLabel={mode => STRATEGY_NAMES[mode]}
            onChoose={chooseMode}
          />
        </Sheet>
      )}
      {overlay === 'parOffer' && (
        <ParOfferDialog {...board} trigger="Strategy change" onClose={closeOverlay} />
      )}
    </>
  );
}
