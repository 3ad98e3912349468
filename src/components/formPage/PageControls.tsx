import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import { getZoom, MAX_ZOOM } from '../zoomTransform';
import ButtonRail from './ButtonRail';
import { stepZoom, turnPage, type PageView } from './pageView';

interface Props {
  view: PageView;
  pageCount: number;
  isFloating: boolean;
  onChange: (view: PageView) => void;
}

export default function PageControls({
  view,
  pageCount,
  isFloating,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  // A phone in landscape is too short for a second column of buttons on each side.
  const { isTablet } = useLayout();
  useAnnouncement(`Page ${view.page} of ${pageCount}`);
  const variant = isFloating ? 'secondary' : 'card';
  const previousButton = (
    <IconButton
      icon="chevronLeft"
      label="Previous page"
      isRepeatable
      variant={variant}
      isDisabled={view.page === 1}
      onPress={() => onChange(turnPage(view, view.page - 1))}
    />
  );
  const nextButton = (
    <IconButton
      icon="chevronRight"
      label="Next page"
      isRepeatable
      variant={variant}
      isDisabled={view.page === pageCount}
      onPress={() => onChange(turnPage(view, view.page + 1))}
    />
  );
  const zoomOutButton = (
    <IconButton
      icon="zoomOut"
      label="Zoom out"
      isRepeatable
      variant={isFloating ? variant : 'plain'}
      isDisabled={getZoom(view) === 1}
      onPress={() => onChange(stepZoom(view, -1))}
    />
  );
  const zoomInButton = (
    <IconButton
      icon="zoomIn"
      label="Zoom in"
      isRepeatable
      variant={isFloating ? variant : 'plain'}
      isDisabled={getZoom(view) === MAX_ZOOM}
      onPress={() => onChange(stepZoom(view, 1))}
    />
  );

  if (isFloating) {
    return (
      <>
        <ButtonRail corner="bottomLeft" isHorizontal={!isTablet}>
          {zoomInButton}
          {zoomOutButton}
        </ButtonRail>
        <ButtonRail corner="bottomRight" isHorizontal={!isTablet}>
          {previousButton}
          <AppText
            aria-hidden
            variant="caption"
            allowFontScaling={false}
            style={styles.floatingPageNumber}
          >
            {view.page}/{pageCount}
          </AppText>
          {nextButton}
        </ButtonRail>
      </>
    );
  }

  return (
    <View style={[commonStyles.column, styles.bar]}>
      {previousButton}
      {zoomOutButton}
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.pageNumber}>
        Page {view.page}&nbsp;of&nbsp;{pageCount}
      </AppText>
      {zoomInButton}
      {nextButton}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pageNumber: { flexShrink: 1, textAlign: 'center' },
  floatingPageNumber: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
}));
