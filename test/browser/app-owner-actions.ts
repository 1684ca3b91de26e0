import type { Invitee } from '@handfast/dev/scenarios/agreements';
import type { Person } from '@handfast/dev/scenarios/users';
import { expect, type Locator, type Page } from '@playwright/test';
import { clickButton, fillField, getSheet } from './app-actions';

/** The row's accessible name starts with the participant's name. */
export function getParticipantRow(page: Page, { name }: Person): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getAgreementId(page: Page): string {
  return /agreements\/([\w-]+)/.exec(page.url())![1];
}

function selectOption(page: Page, label: string, value: string) {
  return page.getByRole('combobox', { name: label }).selectOption(value);
}

/** Clicks a button in the open sheet and waits for the sheet to close. */
export async function submitSheet(page: Page, buttonName: string) {
  await clickButton(getSheet(page), buttonName);
  await expect(getSheet(page)).toBeHidden();
}

export async function chooseMenuItem(page: Page, itemName: string) {
  await clickButton(page, 'More');
  await clickButton(getSheet(page), itemName);
}

/** Starts on the list and ends in the Editor. */
export async function writeDraft(page: Page, title: string, body: string) {
  await clickButton(page, 'New agreement');
  await fillField(page, 'Title', title);
  await fillField(page, 'Text of the agreement', body);
}

/** Starts in the Editor and ends on Participants. */
export async function freezeDraft(page: Page) {
  await clickButton(page, 'Freeze version');
  await expect(page.getByRole('heading', { name: 'Participants' })).toBeVisible();
}

export async function fillParticipantForm(page: Page, { name, contact, role }: Invitee) {
  const isEmail = contact.includes('@');
  await fillField(page, 'Full name', name);
  if (role) await selectOption(page, 'Role', role);
  await selectOption(page, 'Invite by', isEmail ? 'email' : 'phone');
  await fillField(page, isEmail ? 'E-mail address' : 'Mobile number', contact);
}

export async function addParticipantInApp(page: Page, invitee: Invitee) {
  await clickButton(page, 'Add a participant');
  await fillParticipantForm(page, invitee);
  await submitSheet(page, `Add ${invitee.role ?? 'signer'}`);
}

export async function addOwnerAsSigner(page: Page) {
  await clickButton(page, 'Add me');
  await expect(page.getByRole('button', { name: '(you)' })).toBeVisible();
}

export async function sendInvitations(page: Page) {
  await clickButton(page, 'Send invitations');
  await submitSheet(page, 'Send now');
}

export async function startRevision(page: Page) {
  await chooseMenuItem(page, 'Revise the agreement');
  await submitSheet(page, 'Pause and revise');
}

/** During a revision, replaces the text and opens the confirmation for the next version. */
export async function editRevisedText(page: Page, body: string) {
  await clickButton(page, 'Edit text');
  await fillField(page, 'Text of the agreement', body);
  await clickButton(page, 'Freeze version');
}
