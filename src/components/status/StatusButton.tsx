import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isAlert,
  type StatusItem,
  type StatusKind,
  type StatusTone,
} from '../../domain/status/statusItems';
import { useLayout } from '../../hooks/useLayout';
import { useKeepScreenOn } from '../../services/useKeepScreenOn';
import { commonStyles } from '../../theme/commonStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import { AppText, Divider, IconTile, ListRow, Sheet, Touchable } from '../ui';
import { useStatusItems, type StatusFilter } from './useStatusItems';
import { useStatusNavigation } from './useStatusNavigation';

/** The largest text size at which two lines fit the button's fixed height. */
const MAX_STATUS_FONT_SCALE = 1.2;

const TONE_COLORS: Record<StatusTone, { text: ColorName; fill: ColorName }> = {
  danger: { text: 'onFill', fill: 'dangerFill' },
  warning: { text: 'warning', fill: 'warningTint' },
  accent: { text: 'accent', fill: 'accentTint' },
  neutral: { text: 'textSecondary', fill: 'neutralTint' },
};

const KIND_ICONS: Partial<Record<StatusKind, IconName>> = { round: 'users', closed: 'lock' };

function getIconName({ kind, tone }: StatusItem): IconName {
  return KIND_ICONS[kind] ?? (tone === 'accent' ? 'clock' : 'alert');
}

interface Props {
  incidentId: string;
  /** Limits the items. The button renders nothing when none is left. */
  filter?: StatusFilter;
  /** Omits the icon. */
  isCompact?: boolean;
}

/** The incident's most urgent item. Its height is fixed, so that no change of status moves a control. */
export default function StatusButton(props: Props): ReactElement | null {
  const { incidentId, filter = () => true, isCompact } = props;
  const { colors, tones } = useTheme();
  const { isNarrow, fontScale } = useLayout();
  const { openItem } = useStatusNavigation(incidentId);
  const items = useStatusItems(incidentId).filter(filter);
  const hasTimer = items.some(({ kind, deadline }) => kind === 'mayday' || deadline);
  useKeepScreenOn(hasTimer);

  const [item, ...otherItems] = items;
  if (!item) {
    return null;
  }
  const otherAlerts = otherItems.filter(isAlert);
  const detail = item.detail ?? otherItems[0]?.title;
  const { text: color, fill } = TONE_COLORS[item.tone];
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: MAX_STATUS_FONT_SCALE };
  const hasIcon = !isCompact && !isNarrow && fontScale <= 1;

  return (
    <View style={commonStyles.fill}>
      <Touchable
        aria-label={detail ? `${item.title}, ${detail}` : item.title}
        onPress={() => openItem(item)}
        style={[
          styles.button,
          { backgroundColor: colors[fill], borderColor: tones[item.tone].border },
        ]}
      >
        {hasIcon && <Icon name={getIconName(item)} size={20} color={color} />}
        <View style={commonStyles.fill}>
          <AppText
            {...textProps}
            variant="subheading"
            style={otherAlerts.length > 0 && styles.titleBesideCount}
          >
            {item.title}
          </AppText>
          {detail !== undefined && (
            <AppText {...textProps} variant="caption">
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
      {otherAlerts.length > 0 && (
        <OtherAlertsButton shownItem={item} otherAlerts={otherAlerts} onOpen={openItem} />
      )}
    </View>
  );
}

interface OtherAlertsProps {
  shownItem: StatusItem;
  otherAlerts: StatusItem[];
  onOpen: (item: StatusItem) => void;
}

/** "+1", over the end of the status button. It lists every alert in full. */
function OtherAlertsButton({ shownItem, otherAlerts, onOpen }: OtherAlertsProps): ReactElement {
  const { colors } = useTheme();
  const [isListOpen, setIsListOpen] = useState(false);
  const { text, fill } = TONE_COLORS[shownItem.tone];
  return (
    <>
      <Touchable
        accessibilityHint="Lists all alerts"
        onPress={() => setIsListOpen(true)}
        style={styles.countTarget}
      >
        <View style={[styles.count, { backgroundColor: colors[text] }]}>
          <AppText variant="badge" color={fill} allowFontScaling={false}>
            {`+${otherAlerts.length}`}
          </AppText>
        </View>
      </Touchable>
      {isListOpen && (
        <Sheet title="Alerts" onClose={() => setIsListOpen(false)}>
          <View>
            {[shownItem, ...otherAlerts].map((item, index) => (
              <Fragment key={item.record?.id ?? item.kind}>
                {index > 0 && <Divider />}
                <ListRow
                  title={item.title}
                  subtitle={item.detail}
                  leading={<IconTile icon={getIconName(item)} tone={item.tone} />}
                  onPress={() => {
                    setIsListOpen(false);
                    onOpen(item);
                  }}
                />
              </Fragment>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  titleBesideCount: { marginRight: spacing.xxxl },
  countTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
  count: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.pill },
});
