import type { Outputs } from '@handfast/core/api/client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/text';
import { useColors } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { layout, radius, space } from '@/theme';

interface Login {
  name: string;
  email: string;
  about: string;
}

async function askInbox<T>(inboxUrl: string, body?: object): Promise<T> {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${inboxUrl}/logins`, body && post);
  if (!response.ok) throw new Error(`The dev inbox answered ${response.status}.`);
  return (await response.json()) as T;
}

function LoginBar({ inboxUrl }: { inboxUrl: string }): ReactNode {
  const { startSession } = useSession();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const logins = useQuery({ queryKey: ['test-logins'], queryFn: () => askInbox<Login[]>(inboxUrl) });
  const signIn = useMutation({
    mutationFn: async (email: string) => startSession(await askInbox<Outputs['signIn']>(inboxUrl, { email })),
  });
  const error = logins.error ?? signIn.error;
  return (
    <View role="complementary" style={{ backgroundColor: colors.warningTint, paddingBottom: bottom }}>
      <View style={[layout.column, styles.bar]}>
        <Text variant="captionStrong" color="warning">
          Test logins, for development only{error && `: ${error.message}`}
        </Text>
        <ScrollView horizontal contentContainerStyle={styles.logins}>
          {logins.data?.map(({ name, email, about }) => (
            <Pressable
              key={email}
              role="button"
              onPress={() => signIn.mutate(email)}
              style={({ pressed }) => [
                styles.login,
                { backgroundColor: colors.background },
                pressed && layout.pressed,
              ]}
            >
              <Text variant="labelStrong">{name}</Text>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {about}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

export function TestLogins({ inboxUrl }: { inboxUrl: string }): ReactNode {
  const { account } = useSession();
  return usePathname() === '/sign-in' && !account && <LoginBar inboxUrl={inboxUrl} />;
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingVertical: space.md },
  logins: { gap: space.sm },
  login: { width: 164, padding: space.md, borderRadius: radius.field },
});
