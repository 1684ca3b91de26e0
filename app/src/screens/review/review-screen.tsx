import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Pending, StaleBanner } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import { useAgreement } from '@/queries/agreement';
import { useEarlierVersion } from '@/queries/review';
import { VersionReview } from './version-review';

/** Shows the current version unless `number` names another. */
export function ReviewScreen({ agreementId, number }: { agreementId: string; number?: number }): ReactNode {
  const words = useWords(ceremonyWords);
  const query = useAgreement(agreementId, { live: true });
  const agreement = query.data;
  const current = agreement?.currentVersion;
  const requestedNumber = number ?? current?.number ?? 1;
  const earlier = useEarlierVersion(
    agreementId,
    agreement && requestedNumber !== current?.number ? requestedNumber : undefined,
  );
  const version = requestedNumber === current?.number ? current : earlier.data;

  if (!agreement || !version) {
    return (
      <Screen title={words.review}>
        <Pending query={agreement ? earlier : query} />
      </Screen>
    );
  }
  // A version that arrives during the reading starts the reading again.
  return (
    <VersionReview
      key={version.id}
      agreement={agreement}
      version={version}
      banner={<StaleBanner query={query} />}
    />
  );
}
