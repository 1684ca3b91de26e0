import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CeremonyScreen } from '@/screens/ceremony/ceremony-screen';

// On iOS a stroke to the right would otherwise be taken for a swipe back.
const OPTIONS = { gestureEnabled: false };

export default function SignRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <CeremonyScreen key={id} agreementId={id} />
    </>
  );
}
