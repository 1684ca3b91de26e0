import type { ComponentType, ReactNode } from 'react';
import { Sheet } from '@/components/sheet';
import { useTextEdits } from '@/queries/drafts';
import { MenuPage } from './menu-page';
import { OrderPage } from './order/order-page';
import type { AgreementPageName, Page, PageProps, PersonPageName, PersonPageProps } from './sheet-page-types';
import { RemovePage, ResendPage, RevokePage } from './person/confirmations';
import { PersonForm } from './person/person-form';
import { PersonPage } from './person/person-page';
import { CancelPage, DeletePage, ResumePage, RevisePage } from './sending/confirmations';
import { NewVersionPage } from './sending/new-version-page';
import { SendPage } from './sending/send-page';

function NewVersionOfSavedEdits({ agreement, showPage }: PageProps): ReactNode {
  return (
    <NewVersionPage agreement={agreement} edits={useTextEdits(agreement)} onDone={() => showPage(null)} />
  );
}

const AGREEMENT_PAGES: Record<AgreementPageName, ComponentType<PageProps>> = {
  menu: MenuPage,
  add: PersonForm,
  order: OrderPage,
  send: SendPage,
  new_version: NewVersionOfSavedEdits,
  revise: RevisePage,
  resume: ResumePage,
  cancel: CancelPage,
  delete: DeletePage,
};

const PERSON_PAGES: Record<PersonPageName, ComponentType<PersonPageProps>> = {
  person: PersonPage,
  edit: PersonForm,
  correct_contact: PersonForm,
  resend: ResendPage,
  revoke: RevokePage,
  remove: RemovePage,
};

function render(page: Page, props: PageProps): ReactNode {
  if ('participantId' in page) {
    const AboutPerson = PERSON_PAGES[page.name];
    const person = props.agreement.participants.find(({ id }) => id === page.participantId);
    return person && <AboutPerson {...props} person={person} />;
  }
  const AboutAgreement = AGREEMENT_PAGES[page.name];
  return <AboutAgreement {...props} />;
}

export function ParticipantsSheet({ page, ...props }: PageProps & { page: Page | null }): ReactNode {
  return <Sheet onClose={() => props.showPage(null)}>{page && render(page, props)}</Sheet>;
}
