import type { ReactElement } from 'react';
import { getKindProfile, INCIDENT_KINDS } from '../domain/board/kinds';
import type { IncidentKind } from '../domain/incident/incident';
import { getCardStyle } from '../theme/commonStyles';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText, FormIcon, TileGrid, Touchable } from './ui';

interface Props {
  selectedKind?: IncidentKind | null;
  /** Set in a sheet, where a card has no contrast with its background. */
  isOutlined?: boolean;
  onChoose: (kind: IncidentKind) => void;
}

export default function KindTiles({ selectedKind, isOutlined, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <TileGrid columnCount={INCIDENT_KINDS.length}>
      {INCIDENT_KINDS.map(kind => {
        const { label, templateCode } = getKindProfile(kind);
        const isSelected = selectedKind ? kind === selectedKind : undefined;
        return (
          <Touchable
            key={kind}
            isSelected={isSelected}
            onPress={() => onChoose(kind)}
            style={[styles.tile, isOutlined && styles.outlined, isSelected && styles.selected]}
          >
            <FormIcon formCode={templateCode} />
            <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    ...getCardStyle(theme),
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  outlined: { borderColor: theme.colors.fieldBorder },
  selected: { borderColor: theme.colors.accent, boxShadow: `0 0 0 2px ${theme.colors.accent}` },
}));
