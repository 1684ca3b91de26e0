import type { ReactNode } from 'react';
import { SignedInOnly } from '@/navigation/signed-in-only';
import { Stack } from '@/navigation/stack';

export { CrashScreen as ErrorBoundary } from '@/screens/error-screens';

export default function AgreementLayout(): ReactNode {
  return (
    <SignedInOnly>
      <Stack />
    </SignedInOnly>
  );
}
