import { expectNoAxeViolations } from './app-actions';
import { test } from './app-fixtures';
import { GUEST_WALKTHROUGHS } from './guest-walkthroughs';
import { APP_WALKTHROUGHS } from './signing-walkthroughs';

for (const [surface, walkthroughs] of Object.entries({
  'guest pages': GUEST_WALKTHROUGHS,
  app: APP_WALKTHROUGHS,
})) {
  for (const [title, walkthrough] of Object.entries(walkthroughs)) {
    test(`axe finds no violation in the ${surface}: ${title}`, ({ page, backend }) =>
      walkthrough(page, backend, (stateName) => test.step(stateName, () => expectNoAxeViolations(page))));
  }
}
