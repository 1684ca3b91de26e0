import { describe, expect, it } from 'vitest';
import { buildTimeline } from './timeline';

function timeline(events, { language = 'en', notes = {} } = {}) {
  const items = events.map(([type, actorParticipantId, payload], index) => ({
    seq: index + 1,
    at: '2027-01-07T16:21:00.000Z',
    type,
    actorParticipantId,
    payload,
  }));
  return buildTimeline({ items, people: { j: 'Jonas', p: 'Priya', gone: null }, notes }, language);
}

const sentences = (entries) => entries.map(({ sentence }) => sentence);

describe('buildTimeline', () => {
  it('folds ceremonies that ran side by side under their own results, newest first', () => {
    const entries = timeline([
      ['code_passed', 'p', { ceremonyId: 'a', channel: 'phone' }],
      ['code_passed', 'j', { ceremonyId: 'b', channel: 'email' }],
      ['step_skipped', 'p', { ceremonyId: 'a', step: 'passkey', reason: 'not_registered' }],
      ['ceremony_abandoned', 'j', { ceremonyId: 'b', step: 'drawn' }],
      ['signed', 'p', { ceremonyId: 'a', role: 'witness', versionNumber: 2, factors: ['otp', 'drawn'] }],
      ['code_passed', 'j', { ceremonyId: 'c', channel: 'email' }],
    ]);
    expect(sentences(entries)).toEqual([
      'Jonas passed a one-time code',
      'Priya signed version 2 as a witness',
      'Jonas left without signing',
    ]);
    expect(entries[1]).toMatchObject({ tone: 'success', detail: 'Code, drawn', participantIds: ['p'] });
    expect(sentences(entries[1].steps)).toEqual([
      'One-time code by SMS, checked by the server',
      'Passkey skipped: none registered',
      'Signature drawn, and the version’s hash confirmed',
    ]);
  });

  it('quotes a decline note in the reader’s language', () => {
    const [entry] = timeline([['declined', 'j', { participantId: 'j' }]], {
      language: 'fr',
      notes: { 1: 'Trop' },
    });
    expect(entry).toMatchObject({ sentence: 'Jonas a refusé', detail: '«\u00A0Trop\u00A0»' });
  });

  it('names neither an erased person nor one whom the reader may not know of', () => {
    const [entry] = timeline([['invitations_sent', null, { participantIds: ['j', 'gone', 'hidden'] }]]);
    expect(entry.detail).toBe('Jonas, Former participant, Someone');
  });
});
