export const TABS = [
  { name: 'index', href: '/', word: 'agreements', icon: 'documents' },
  { name: 'verify', href: '/verify', word: 'verify', icon: 'qr-code' },
  { name: 'account', href: '/account', word: 'account', icon: 'person-circle' },
] as const;
