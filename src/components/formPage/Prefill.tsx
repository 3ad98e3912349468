import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPrefillText } from '../../domain/fields/prefill';
import type { Officer } from '../../domain/formModel/checklist';
import type { FormTemplate } from '../../domain/formModel/template';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText, Touchable } from '../ui';
import PageText from './PageText';

/** In dp, at the default text size. */
const FULL_TEXT_WIDTH = 360;

interface PrefillCaptionProps {
  onEditPeriod: () => void;
}

export function PrefillCaption({ onEditPeriod }: PrefillCaptionProps): ReactElement {
  const { width, fontScale } = useLayout();
  const isNarrow = width / fontScale < FULL_TEXT_WIDTH;
  return (
    <Touchable aria-label="Edit in OP" onPress={onEditPeriod} style={styles.caption}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Header comes from the {isNarrow ? 'OP' : 'operational period'} ·
      </AppText>
      <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Edit in OP
      </AppText>
    </Touchable>
  );
}

interface PrefillOverlayProps {
  template: FormTemplate;
  page: number;
  periodId: string;
  officer?: Officer;
}

export function PrefillOverlay({
  template,
  page,
  periodId,
  officer,
}: PrefillOverlayProps): ReactElement | null {
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  if (!period || !incident) {
    return null;
  }

  return (
    <>
      {template.fields.map(
        field =>
          field.page === page &&
          field.prefillKey && (
            <PageText
              key={field.id}
              text={getPrefillText(field.prefillKey, incident, period, officer)}
              box={field}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    alignSelf: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
