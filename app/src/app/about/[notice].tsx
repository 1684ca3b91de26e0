import { NOTICES } from '@handfast/core/lang/notices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticesScreen } from '@/screens/account/notices-screen';
import { NotFoundScreen } from '@/screens/error-screens';

export default function NoticeRoute(): ReactNode {
  const { notice } = useLocalSearchParams<{ notice: string }>();
  const name = NOTICES.find((known) => known === notice);
  return name ? <NoticesScreen name={name} /> : <NotFoundScreen />;
}
