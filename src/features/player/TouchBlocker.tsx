import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Receives the touches that would reach its preceding siblings. */
export function TouchBlocker(): ReactElement {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
