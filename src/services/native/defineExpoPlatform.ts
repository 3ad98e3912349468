import { Platform } from 'react-native';

// Expo's runtime reads this variable while it loads, and React Native's Babel preset does not
// inline it.
process.env.EXPO_OS = Platform.OS;
