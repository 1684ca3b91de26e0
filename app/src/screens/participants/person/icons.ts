export const CHANNEL_ICONS = { email: 'mail-outline', phone: 'chatbubble-outline' } as const;
export const ROLE_ICONS = {
  signer: 'create-outline',
  witness: 'glasses-outline',
  viewer: 'eye-outline',
} as const;
