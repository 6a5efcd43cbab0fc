import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import * as labels from '../../src/constants/labels';
import { tones } from '../../src/theme';

const entries = Object.values(labels).flatMap(Object.values);

function getValues(key) {
  return entries.map(entry => entry[key]).filter(Boolean);
}

test('every icon is in the icon font', () => {
  expect(getValues('icon').filter(icon => !glyphMap[icon])).toEqual([]);
});

test('every tone is in the theme', () => {
  expect(getValues('tone').filter(tone => !tones[tone])).toEqual([]);
});
