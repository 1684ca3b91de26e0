import type { ReactNode } from 'react';
import { VerifyScreen } from '@/screens/verify/verify-screen';

export default function SignedOutVerifyRoute(): ReactNode {
  return <VerifyScreen isTab={false} />;
}
