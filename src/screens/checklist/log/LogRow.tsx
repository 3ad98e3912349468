import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../components/icons/iconPaths';
import AppText from '../../../components/ui/AppText';
import Badge from '../../../components/ui/Badge';
import IconTile from '../../../components/ui/IconTile';
import {
  getLineLabel,
  isCorrection,
  type LogLine,
  type LogLineKind,
} from '../../../domain/activityLog/logLines';
import { formatTime } from '../../../domain/timestamp';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';
import NoteBubble from '../NoteBubble';

interface Props {
  line: LogLine;
  taskText: string;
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

export default function LogRow({ line, taskText }: Props): ReactElement {
  const styles = useStyles();
  const isFreeText = line.kind === 'freeText';
  const hasNote = !isFreeText && line.text !== '';

  return (
    <View style={styles.row}>
      <IconTile {...KIND_ICONS[line.kind]} size={32} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="subheading">{formatTime(line.at) + line.offsetSuffix}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getLineLabel(line)}
          </AppText>
          {isCorrection(line) && <Badge tone="warning" label="Correction" />}
        </View>
        <AppText
          variant="paragraph"
          selectable={isFreeText}
          style={line.isSuperseded && !hasNote && styles.superseded}
        >
          {isFreeText ? line.text : taskText}
        </AppText>
        {hasNote && <NoteBubble text={line.text} isSuperseded={line.isSuperseded} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  superseded: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
