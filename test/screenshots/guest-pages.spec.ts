import { GUEST_WALKTHROUGHS } from '../browser/guest-walkthroughs';
import { captureScreenshots, test } from './runner';

for (const [title, walkthrough] of Object.entries(GUEST_WALKTHROUGHS)) {
  test(title, ({ page, backend }) =>
    walkthrough(page, backend, (stateName) => captureScreenshots(page, `guest-${stateName}`)),
  );
}
