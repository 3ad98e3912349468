import { Platform } from 'react-native';

/** The Jest preset always loads the iOS modules, so a test selects its branch through `OS`. */
export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}
