import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText, Card, IconButton } from '../../../../components/ui';
import { getInputText } from '../../../../domain/fields/input';
import { findPrintedField, getFieldName } from '../../../../domain/fields/templateFields';
import type { WorksheetTemplate } from '../../../../domain/formModel/template';
import { getExcerpt } from '../../../../domain/search/excerpt';
import { CONTINUATION_MARK, fitText } from '../../../../domain/text/fitText';
import { useAppSelector } from '../../../../redux/hooks';
import { selectFieldValue } from '../../../../redux/worksheets/selectors';
import { FONT_METRICS } from '../../../../templates/fontMetrics';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { fonts, MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles } from '../../../../theme/useTheme';
import type { FieldTarget } from '../../useWorksheetViews';

interface Props {
  periodId: string;
  template: WorksheetTemplate;
  target: FieldTarget;
  onClose: () => void;
}

/** Shows the search match of a value that its box truncates, and nothing for any other value. */
export default function ContinuationExcerpt(props: Props): ReactElement | null {
  const { periodId, template, onClose } = props;
  const { fieldId, searchTerms = [] } = props.target;
  const styles = useStyles();
  const value = useAppSelector(state => selectFieldValue(state, periodId, template.code, fieldId));
  const field = findPrintedField(template, fieldId);
  if (!field) {
    return null;
  }
  const text = getInputText(field, value);
  const isTruncated = fitText(text, field, FONT_METRICS).remainder !== '';
  const spans = isTruncated ? getExcerpt(text, searchTerms) : [];
  if (!spans.some(span => span.isMatch)) {
    return null;
  }

  return (
    <View style={[commonStyles.column, styles.container]}>
      <Card style={styles.card}>
        <View style={commonStyles.fill}>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {getFieldName(field)} {CONTINUATION_MARK}
          </AppText>
          <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {spans.map((span, index) => (
              <Text key={index} style={span.isMatch && styles.match}>
                {span.text}
              </Text>
            ))}
          </AppText>
        </View>
        <IconButton icon="close" label="Close match" variant="plain" onPress={onClose} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  match: { fontFamily: fonts.black, backgroundColor: colors.highlight },
}));
