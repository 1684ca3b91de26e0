import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ParticipantsScreen } from '@/screens/participants/participants-screen';

export default function ParticipantsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ParticipantsScreen key={id} agreementId={id} />;
}
