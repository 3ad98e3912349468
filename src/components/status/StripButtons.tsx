import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import { radius, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import LogSheet from '../log/LogSheet';
import { AppText, Touchable } from '../ui';
import { useStatusNavigation } from './useStatusNavigation';

interface Props {
  incidentId: string;
}

export function LogButton({ incidentId }: Props): ReactElement {
  const [isLogging, setIsLogging] = useState(false);
  return (
    <>
      <SquareButton label="Log" icon="pencil" onPress={() => setIsLogging(true)} />
      {isLogging && <LogSheet incidentId={incidentId} onClose={() => setIsLogging(false)} />}
    </>
  );
}

/** Renders nothing for a closed incident. */
export function MaydayButton({ incidentId }: Props): ReactElement | null {
  const isOpen = useAppSelector(state => selectIncident(state, incidentId)?.closedAt === null);
  const { openMayday } = useStatusNavigation(incidentId);
  return isOpen ? (
    <SquareButton
      label="Mayday"
      icon="alert"
      isDanger
      accessibilityHint="Records a Mayday, or returns to the open one"
      onPress={openMayday}
    />
  ) : null;
}

interface SquareButtonProps {
  label: string;
  icon: IconName;
  isDanger?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
}

function SquareButton({
  label,
  icon,
  isDanger,
  ...touchableProps
}: SquareButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDanger ? 'onFill' : 'text';
  return (
    <Touchable {...touchableProps} style={[styles.button, isDanger ? styles.danger : styles.card]}>
      <Icon name={icon} size={18} color={color} strokeWidth={2.2} />
      <AppText variant="badge" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainButton,
    borderRadius: radius.button,
  },
  danger: { backgroundColor: colors.dangerFill },
  card: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  label: { textAlign: 'center' },
}));
