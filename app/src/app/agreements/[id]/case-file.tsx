import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CaseFileScreen } from '@/screens/case-file/case-file-screen';

export default function CaseFileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaseFileScreen key={id} agreementId={id} />;
}
