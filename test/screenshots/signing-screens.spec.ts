import { APP_WALKTHROUGHS } from '../browser/signing-walkthroughs';
import { captureScreenshots, test } from './runner';

for (const [title, walkthrough] of Object.entries(APP_WALKTHROUGHS)) {
  test(title, ({ page, backend }) =>
    walkthrough(page, backend, (stateName) => captureScreenshots(page, `signing-${stateName}`)),
  );
}
