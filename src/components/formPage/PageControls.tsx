import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { radius, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText, IconButton } from '../ui';
import { MAX_ZOOM } from '../zoomTransform';
import ButtonRail from './ButtonRail';
import { stepZoom, turnPage, type PageView } from './pageView';

interface Props {
  page: number;
  pageCount: number;
  zoom: number;
  isFloating: boolean;
  onChange: (update: (view: PageView) => PageView) => void;
}

function PageControls({ page, pageCount, zoom, isFloating, onChange }: Props): ReactElement {
  const styles = useStyles();
  // A phone in landscape is too short for a second column of buttons on each side.
  const { isTablet } = useLayout();
  useAnnouncement(`Page ${page} of ${pageCount}`);
  const variant = isFloating ? 'secondary' : 'card';
  const previousButton = (
    <IconButton
      icon="chevronLeft"
      label="Previous page"
      isRepeatable
      variant={variant}
      isDisabled={page === 1}
      onPress={() => onChange(view => turnPage(view, page - 1))}
    />
  );
  const nextButton = (
    <IconButton
      icon="chevronRight"
      label="Next page"
      isRepeatable
      variant={variant}
      isDisabled={page === pageCount}
      onPress={() => onChange(view => turnPage(view, page + 1))}
    />
  );
  const zoomOutButton = (
    <IconButton
      icon="zoomOut"
      label="Zoom out"
      isRepeatable
      variant={isFloating ? variant : 'plain'}
      isDisabled={zoom === 1}
      onPress={() => onChange(view => stepZoom(view, -1))}
    />
  );
  const zoomInButton = (
    <IconButton
      icon="zoomIn"
      label="Zoom in"
      isRepeatable
      variant={isFloating ? variant : 'plain'}
      isDisabled={zoom === MAX_ZOOM}
      onPress={() => onChange(view => stepZoom(view, 1))}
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
            {page}/{pageCount}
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
        Page {page}&nbsp;of&nbsp;{pageCount}
      </AppText>
      {zoomInButton}
      {nextButton}
    </View>
  );
}

export default memo(PageControls);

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
