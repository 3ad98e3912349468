import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Button } from '../../../../components/ui';
import { getInputText } from '../../../../domain/fields/input';
import type { Field, SuggestionKind, WorksheetCode } from '../../../../domain/formModel/template';
import { useAppSelector, useAppStore } from '../../../../redux/hooks';
import { flushChanges } from '../../../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../../../redux/records/selectors';
import { selectDepartment } from '../../../../redux/settings/slice';
import { selectFieldValue } from '../../../../redux/worksheets/selectors';
import { typeFieldText } from '../../../../redux/worksheets/thunks';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { filterNames, getKnownNames } from '../knownNames';

const MAX_SUGGESTION_COUNT = 8;

/** Longer text in a name box is a note, not a name. */
const MAX_NAME_LENGTH = 60;

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  field: Field;
  kind: SuggestionKind;
}

/** Reads the names once, so that the text being typed is not among them. Key it by the field. */
export default function NameSuggestions(props: Props): ReactElement | null {
  const { periodId, templateCode, field, kind } = props;
  const store = useAppStore();
  const text = useAppSelector(state =>
    getInputText(field, selectFieldValue(state, periodId, templateCode, field.id)),
  );
  const [initialText] = useState(text.trim());
  const [knownNames] = useState(() => {
    const data = selectDataOfPeriod(store.getState(), periodId);
    const names = data ? getKnownNames(kind, data, selectDepartment(store.getState())) : [];
    return names.filter(name => name.length <= MAX_NAME_LENGTH);
  });
  if (knownNames.every(name => name === initialText)) {
    return null;
  }
  const matchingNames = filterNames(knownNames, text).slice(0, MAX_SUGGESTION_COUNT);

  // Replaces the text before the flush, which would otherwise add the typed prefix to the roster.
  function enterName(name: string): void {
    store.dispatch(typeFieldText(periodId, templateCode, field.id, name));
    store.dispatch(flushChanges());
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.names}
    >
      {matchingNames.map(name => (
        <Button
          key={name}
          label={name}
          variant={name === text ? 'primary' : 'tinted'}
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => enterName(name)}
          style={styles.name}
        />
      ))}
      {matchingNames.length === 0 && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {`New ${kind}`}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  names: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  name: { borderRadius: radius.pill },
});
