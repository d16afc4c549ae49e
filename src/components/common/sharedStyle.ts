import { StyleSheet, type TextStyle } from 'react-native';

const known = new Map<string, TextStyle>();

/** One style for all the text that looks the same, in place of a list to flatten for each piece. */
export function sharedStyle(key: string, make: () => TextStyle): TextStyle {
  if (!known.has(key)) known.set(key, StyleSheet.create({ style: make() }).style);
  return known.get(key)!;
}
