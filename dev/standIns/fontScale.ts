import { Dimensions } from 'react-native';

let reportedFontScale = 1;

// react-native-web always reports 1. This listener is added first, so the app's see its change.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = reportedFontScale;
});

export function reportFontScale(fontScale: number): void {
  reportedFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
