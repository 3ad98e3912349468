import licenseTexts from './licenseTexts.json';

interface LicenseNotice {
  license: string;
  /** The license's own text, which each license requires in every copy of the app. */
  paragraphs: string[];
  /** Package or typeface names, by their authors. */
  works: Record<string, string[]>;
}

/** A test compares the MIT list with the dependencies in package.json. */
export const LICENSE_NOTICES: LicenseNotice[] = [
  {
    license: 'SIL Open Font License 1.1',
    paragraphs: licenseTexts.ofl,
    works: { 'Łukasz Dziedzic': ['Lato'] },
  },
  {
    license: 'Bitstream Vera and Arev font licenses',
    paragraphs: licenseTexts.dejaVu,
    works: { 'Bitstream, Inc., Tavmjong Bah': ['DejaVu Sans'] },
  },
  {
    license: 'Apache License 2.0',
    paragraphs: licenseTexts.apache,
    works: { 'Google Corp.': ['Droid Sans Fallback'] },
  },
  {
    license: 'MIT License',
    paragraphs: licenseTexts.mit,
    works: {
      '650 Industries, Inc.': ['expo', 'expo-file-system', 'expo-keep-awake', 'expo-sqlite'],
      'Andrew Dillon': ['pdf-lib'],
      'Andrew Dillon, Devon Govett': ['@pdf-lib/fontkit'],
      'Calin Tamas': ['react-native-toast-message'],
      'Dan Abramov': ['react-redux'],
      'Dr. Sergey Pogodin, Johannes Lumpe': ['@dr.pogodin/react-native-fs'],
      'Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins': ['react-native-share'],
      'Eugene Hauptmann': ['react-native-uuid'],
      'Gaëtan Renaudeau': ['react-native-view-shot'],
      Horcrux: ['react-native-svg'],
      'Mark Erikson': ['@reduxjs/toolkit'],
      'Meta Platforms, Inc. and affiliates': ['react', 'react-native'],
      'OpenJS Foundation and other contributors': ['moment'],
      'React Native Community': ['@react-native-community/datetimepicker'],
      'React Navigation Contributors': [
        '@react-navigation/native',
        '@react-navigation/native-stack',
      ],
      'Ron Radtke': ['react-native-blob-util'],
      'Software Mansion': [
        'react-native-gesture-handler',
        'react-native-reanimated',
        'react-native-screens',
        'react-native-worklets',
      ],
      'Th3rd Wave': ['react-native-safe-area-context'],
      Wonday: ['react-native-pdf'],
    },
  },
];
