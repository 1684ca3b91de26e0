import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CeremonyScreen } from '@/screens/ceremony/ceremony-screen';

export default function SignRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CeremonyScreen key={id} agreementId={id} />;
}
