import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewScreen } from '@/screens/review/review-screen';

export default function ReviewRoute(): ReactNode {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  return <ReviewScreen key={id} agreementId={id} number={Number(version) || undefined} />;
}
