import type { AgreementView, ParticipantAction, ParticipantView } from '@handfast/core/api/views';

export type AgreementPageName =
  'menu' | 'add' | 'order' | 'send' | 'new_version' | 'revise' | 'resume' | 'cancel' | 'delete';
export type PersonPageName = 'person' | ParticipantAction;

/** What the screen's one sheet shows. */
export type Page = { name: AgreementPageName } | { name: PersonPageName; participantId: string };

export interface PageProps {
  agreement: AgreementView;
  /** Null closes the sheet. */
  showPage(page: Page | null): void;
}

export interface PersonPageProps extends PageProps {
  person: ParticipantView;
}
