import { Dimensions } from 'react-native';

let reportedFontScale = 1;

// react-native-web always reports 1. This listener runs before the app's listeners.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = reportedFontScale;
});

export function reportFontScale(fontScale: number): void {
  reportedFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
