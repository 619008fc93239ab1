import { StyleSheet } from 'react-native';

export const SHADOWS = StyleSheet.create({
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.09)' },
  floating: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.14)' },
  glow: { boxShadow: '0 6px 14px rgba(16, 160, 247, 0.28)' },
});
