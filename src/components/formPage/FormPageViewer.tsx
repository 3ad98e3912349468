import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PageRect } from '../../domain/formModel/geometry';
import type { FormTemplate } from '../../domain/formModel/template';
import { commonStyles } from '../../theme/commonStyles';
import { getVisibleRect, getZoom } from '../zoomTransform';
import type { PageTap } from './hitTest';
import { useIsHidden } from './KeepMountedView';
import PageControls from './PageControls';
import { PageDocument, PageStatus } from './PageDocument';
import { PageFocusMarks } from './PageMarks';
import PageSurface from './PageSurface';
import type { PageFocus } from './pageView';
import { useFlushBeforeRemoval } from './screenLifecycle';
import type { TapTarget } from './tapRecognizer';
import { usePageDocuments } from './usePageDocuments';
import { usePageGesture } from './usePageGesture';
import { usePageTaps } from './usePageTaps';
import { usePageView, useViewport } from './usePageView';

interface Props {
  template: FormTemplate;
  renderOverlay?: (page: number) => ReactNode;
  findTapTarget?: (tap: PageTap) => TapTarget | null;
  focus?: PageFocus | null;
  /** Shown above the control bar. */
  caption?: ReactNode;
  controls?: 'bar' | 'floating';
  /** Called when the user has moved or turned the page. Must keep its identity. */
  onViewChange?: (visibleRect: PageRect) => void;
  /** Offered to screen readers, and when a page fails to load. */
  onOpenList?: () => void;
}

/** A form's pages with zoom, pan and overlays. It needs a ScreenAppearanceProvider above it. */
export default function FormPageViewer(props: Props): ReactElement {
  const { template, focus = null, onViewChange, onOpenList } = props;
  const isFloating = props.controls === 'floating';
  // An invisible button could still take keyboard focus, so a hidden viewer has none.
  const isHidden = useIsHidden();
  const hasControls = !isHidden && focus?.mode !== 'follow';
  const { viewport, handleLayout } = useViewport(isFloating, isHidden);
  const viewState = usePageView(viewport, focus);
  const { view, setView, liveTransform } = viewState;
  const { pendingTarget, tapHandlers, settlePendingTarget } = usePageTaps(
    viewState,
    props.findTapTarget,
  );
  const gesture = usePageGesture(viewState, tapHandlers);

  const assetPath = template.pageAssets[view.page - 1];
  if (assetPath === undefined) {
    throw new Error(`Unknown page ${view.page} in template "${template.title}"`);
  }
  const { documents, status, setDocumentStatus, retryLoad } = usePageDocuments(assetPath);
  const isPageHidden = status === 'failed' || viewport.height === 0;
  useFlushBeforeRemoval(settlePendingTarget);

  useEffect(() => {
    if (view.cause === 'gesture' || view.cause === 'control') {
      onViewChange?.({ ...getVisibleRect(view.transform, view.viewport), page: view.page });
    }
  }, [view, onViewChange]);

  return (
    <View style={commonStyles.fill}>
      <View style={commonStyles.fill}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            testID="page-viewport"
            onLayout={handleLayout}
            style={[styles.viewport, isPageHidden && styles.hidden]}
          >
            <PageSurface
              label={`${template.title}, page ${view.page} of ${template.pages}`}
              isLoading={status === 'loading'}
              transform={liveTransform}
              onOpenList={onOpenList}
            >
              {documents.map(item => (
                <PageDocument
                  key={item.id}
                  documentId={item.id}
                  assetPath={item.assetPath}
                  isVisible={item.assetPath === assetPath && item.status === 'loaded'}
                  onStatusChange={setDocumentStatus}
                />
              ))}
              {status === 'loaded' && (
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                  <PageFocusMarks focus={view.focus} pendingTarget={pendingTarget} />
                  {props.renderOverlay?.(view.page)}
                </View>
              )}
            </PageSurface>
          </View>
        </GestureDetector>
        {!isHidden && <PageStatus status={status} onRetry={retryLoad} onOpenList={onOpenList} />}
      </View>
      {hasControls && !isFloating && props.caption}
      {hasControls && (
        <PageControls
          page={view.page}
          pageCount={template.pages}
          zoom={getZoom(view)}
          isFloating={isFloating}
          onChange={setView}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
