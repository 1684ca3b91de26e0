import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultScreen } from '@/screens/verify/result-screen';
import { VerifyScreen } from '@/screens/verify/verify-screen';

export default function VerifyResultRoute(): ReactNode {
  const params = useLocalSearchParams<{ code: string }>();
  const code = parseVerificationCode(params.code);
  if (!code) return <VerifyScreen isTab={false} invalidCode={params.code} />;
  return <ResultScreen key={code} code={code} />;
}
