import { parseLinkToken } from '@handfast/core/review/landing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkScreen } from '@/screens/link/link-screen';

export default function LinkRoute(): ReactNode {
  const linkToken = parseLinkToken(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '');
  return <LinkScreen key={linkToken} linkToken={linkToken} />;
}
