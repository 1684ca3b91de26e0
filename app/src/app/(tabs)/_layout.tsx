import type { ReactNode } from 'react';
import { SignedInOnly } from '@/navigation/signed-in-only';
import { Tabs } from '@/navigation/tabs';

export default function TabsLayout(): ReactNode {
  return (
    <SignedInOnly>
      <Tabs />
    </SignedInOnly>
  );
}
