import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Rect } from '../../domain/geometry';
import { getRectStyle } from './pageLayout';

interface Props extends ViewProps {
  rect: Rect;
}

/** A view at a rectangle of the page. */
export default function PageBox({ rect, style, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} style={[getRectStyle(rect), style]} />;
}
