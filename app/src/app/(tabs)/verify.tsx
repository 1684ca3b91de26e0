import type { ReactNode } from 'react';
import { VerifyScreen } from '@/screens/verify/verify-screen';

export default function VerifyTabRoute(): ReactNode {
  return <VerifyScreen isTab />;
}
