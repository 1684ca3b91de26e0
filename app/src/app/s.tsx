import { linkTokenIn } from '@handfast/core/ceremony/landing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkScreen } from '@/screens/link/link-screen';

export default function LinkRoute(): ReactNode {
  const linkToken = linkTokenIn(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '');
  return <LinkScreen key={linkToken} linkToken={linkToken} />;
}
