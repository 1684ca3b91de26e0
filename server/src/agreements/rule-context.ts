import { randomBytes, randomUUID } from 'node:crypto';
import { Change, type RuleContext } from '@handfast/core/agreement/change';
import type { AgreementState } from '@handfast/core/agreement/model';
import { phoneCountries } from '@handfast/core/people/contact';
import type { Context } from '../context';
import { sha256 } from '../secrets';

export function createRuleContext({ settings, sms, now }: Context): RuleContext {
  return {
    publicUrl: settings.publicUrl,
    now: now(),
    newId: randomUUID,
    randomHex: (bytes) => randomBytes(bytes).toString('hex'),
    sha256,
    findPhoneError(phone) {
      if (!sms) return 'sms_unavailable';
      const allowed = settings.smsCountries;
      return !allowed || phoneCountries(phone).some((country) => allowed.includes(country))
        ? null
        : 'sms_country_refused';
    },
  };
}

export function beginChange(context: Context, state: AgreementState): Change {
  return new Change(state, createRuleContext(context));
}
