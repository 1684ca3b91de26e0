import { notices } from '@handfast/core/lang/notices';
import { glossary } from '@handfast/core/lang/glossary';
import { parseEmail } from '@handfast/core/people/email';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Logo } from '@/components/logo';
import { Notice, ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { signInWords } from '@/lang/sign-in';
import { space } from '@/theme';

interface EmailStepProps {
  initialEmail: string;
  requestCode(email: string): Promise<void>;
}

export function EmailStep({ initialEmail, requestCode }: EmailStepProps): ReactNode {
  const messages = useWords(signInWords);
  const noticeMessages = useWords(notices);
  const { tagline } = useWords(glossary);
  const { endReason } = useSession();
  const [email, setEmail] = useState(initialEmail);
  const codeMutation = useMutation({ mutationFn: () => requestCode(parseEmail(email, 'email')) });
  const errors = useFieldErrors(codeMutation.error, ['email']);
  return (
    <Screen leading={null}>
      <View style={styles.form}>
        <Logo size={68} />
        <Heading level={1} variant="display">
          {tagline.replace('. ', '.\n')}
        </Heading>
        <Text color="muted" style={styles.pitch}>
          {messages.pitch}
        </Text>
        {endReason && <Notice alert message={messages.ended[endReason]} />}
        <Field
          label={messages.email}
          error={errors.byField.email}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => codeMutation.isPending || codeMutation.mutate()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <ErrorNotice error={errors.formError} onRetry={codeMutation.mutate} />
        <Button label={messages.sendCode} busy={codeMutation.isPending} onPress={codeMutation.mutate} />
        <Button
          kind="plain"
          icon="qr-code-outline"
          label={messages.verify}
          onPress={() => router.push('/v')}
        />
      </View>
      <View>
        <Text variant="caption" color="muted" center>
          {messages.adultsOnly}
        </Text>
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map((name) => (
            <Button
              key={name}
              kind="plain"
              small
              label={noticeMessages[name].title}
              onPress={() => router.push(`/about/${name}`)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  pitch: { marginBottom: space.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
});
