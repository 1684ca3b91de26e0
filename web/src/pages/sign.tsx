import { parseLinkToken } from '@handfast/core/review/landing';
import { browserCeremony } from '../guest/browser-ceremony';
import { Guest } from '../guest/Guest';
import { mount } from '../ui/mount';

const linkToken = parseLinkToken(location.hash);

// Opening another link in this tab changes only the fragment, which by itself loads nothing.
addEventListener('hashchange', () => location.reload());

mount(<Guest linkToken={linkToken} flow={browserCeremony(linkToken)} />);
