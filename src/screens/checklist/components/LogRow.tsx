import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../components/icons/iconPaths';
import { AppText, Badge, IconTile, Touchable } from '../../../components/ui';
import {
  getLineLabel,
  isCorrection,
  type LogLine,
  type LogLineKind,
} from '../../../domain/activityLog/logLines';
import { getTimeMarks } from '../../../domain/records/timeHistory';
import { formatTime } from '../../../domain/time/timestamp';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';
import { createThemedStyles } from '../../../theme/useTheme';
import NoteBubble from './NoteBubble';

interface Props {
  line: LogLine;
  taskText: string;
  onPress: (line: LogLine) => void;
}

const KIND_ICONS: Record<LogLineKind, { icon: IconName; tone: Tone }> = {
  check: { icon: 'check', tone: 'success' },
  repeat: { icon: 'repeat', tone: 'success' },
  uncheck: { icon: 'undo', tone: 'warning' },
  notApplicable: { icon: 'minus', tone: 'neutral' },
  applicable: { icon: 'undo', tone: 'warning' },
  note: { icon: 'pencil', tone: 'neutral' },
  noteEdit: { icon: 'pencil', tone: 'warning' },
  noteRemoval: { icon: 'eraser', tone: 'warning' },
  freeText: { icon: 'textFile', tone: 'accent' },
};

function LogRow({ line, taskText, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isFreeText = line.kind === 'freeText';
  const hasNote = !isFreeText && line.text !== '';
  const isStruckOut = Boolean(line.struckOutAt);
  const { icon, tone } = KIND_ICONS[line.kind];

  return (
    <Touchable
      accessibilityHint="Corrects the time"
      onPress={() => onPress(line)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isStruckOut ? 'neutral' : tone} size={32} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="subheading">{formatTime(line.at) + line.offsetSuffix}</AppText>
          <AppText variant="caption" color="textSecondary">
            {[getLineLabel(line), ...getTimeMarks(line)].join(' · ')}
          </AppText>
          {isCorrection(line) && <Badge tone="warning" label="Correction" />}
        </View>
        <AppText
          variant="paragraph"
          style={(isStruckOut || (line.isSuperseded && !hasNote)) && styles.superseded}
        >
          {isFreeText ? line.text : taskText}
        </AppText>
        {hasNote && <NoteBubble text={line.text} isSuperseded={isStruckOut || line.isSuperseded} />}
      </View>
    </Touchable>
  );
}

export default memo(LogRow);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  superseded: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
