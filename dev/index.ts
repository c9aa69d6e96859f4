/* eslint-disable @typescript-eslint/no-require-imports -- Each entry loads on its platform only. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/index');
} else {
  require('../index');
}
