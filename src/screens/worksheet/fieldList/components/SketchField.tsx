import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import SketchThumbnail from '../../../../components/sketch/SketchThumbnail';
import { AppText, Touchable } from '../../../../components/ui';
import type { TemplateField } from '../../../../domain/formModel/template';
import { formatCount } from '../../../../domain/text/counts';
import { useAppSelector } from '../../../../redux/hooks';
import { selectDrawing } from '../../../../redux/worksheets/selectors';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { useFieldListContext } from '../FieldListContext';

interface Props {
  field: TemplateField;
  isActive: boolean;
}

function SketchField({ field, isActive }: Props): ReactElement {
  const styles = useStyles();
  const { periodId, template, onOpenSketch } = useFieldListContext();
  const strokes = useAppSelector(
    state => selectDrawing(state, periodId, template.code, field.id).strokes,
  );
  return (
    <Touchable
      aria-label={`Open sketch, ${field.label}, ${formatCount(strokes.length, 'stroke')}`}
      onPress={() => onOpenSketch(field.id)}
      style={[styles.frame, isActive && styles.active]}
    >
      <SketchThumbnail field={field} strokes={strokes} />
      <View style={styles.caption}>
        <Icon name="pencil" size={18} color="accent" />
        <AppText variant="subheading" color="accent">
          Open sketch
        </AppText>
      </View>
    </Touchable>
  );
}

export default memo(SketchField);

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.accentTint,
  },
  active: { borderColor: colors.accent },
  caption: {
    minHeight: sizes.touchTarget,
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
