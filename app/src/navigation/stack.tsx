import { Stack as RouterStack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from '@/components/use-reduced-motion';

export function Stack(): ReactNode {
  return (
    <RouterStack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />
  );
}
