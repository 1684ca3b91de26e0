import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, Linking } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Sheet, SheetPage } from '@/components/sheet';
import { Text } from '@/components/text';
import { DarkScheme, useWords } from '@/contexts/preferences';
import { appVerifyWords } from '@/lang/verify';
import { Scanner } from './scanner';
import { useCameraAccess } from './use-camera-access';
import { VerificationCodeField } from './verification-code-field';

interface VerifyScreenProps {
  isTab: boolean;
  /** A link's code that failed to parse. It prefills the field for correction. */
  invalidCode?: string;
}

function openResult(code: string): void {
  router.push(`/v/${code}`);
}

export function VerifyScreen({ isTab, invalidCode = '' }: VerifyScreenProps): ReactNode {
  const words = useWords(verifyWords);
  const { openSettings } = useWords(appVerifyWords);
  const camera = useCameraAccess();
  // Native tabs mount at launch, and an alert must not be announced over another tab.
  const isFocused = useIsFocused();
  const [input, setInput] = useState({ text: invalidCode, isInvalid: invalidCode !== '' });
  const [isSheetOpen, setIsSheetOpen] = useState(invalidCode !== '');

  function submitCode(): void {
    const code = parseVerificationCode(input.text);
    if (!code) return setInput({ ...input, isInvalid: true });
    Keyboard.dismiss();
    setIsSheetOpen(false);
    openResult(code);
  }

  const fieldProps = {
    ...input,
    onChangeText: (text: string) => setInput({ text, isInvalid: false }),
    onSubmit: submitCode,
  };
  const submitButton = <Button label={words.type.submit} onPress={submitCode} />;

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    return (
      <Screen title={words.title} large={isTab}>
        <Text color="muted">{words.intro}</Text>
        <Notice alert={isFocused} tone="warning" icon="videocam-off" message={words.scan[camera.status]} />
        <VerificationCodeField {...fieldProps} />
        {submitButton}
        {camera.canRequest ? (
          <Button kind="plain" icon="scan-outline" label={words.scan.open} onPress={camera.requestAccess} />
        ) : (
          <Button kind="plain" label={openSettings} onPress={() => void Linking.openSettings()} />
        )}
      </Screen>
    );
  }
  return (
    <>
      <DarkScheme>
        <Scanner
          isTab={isTab}
          camera={camera}
          isPaused={isSheetOpen}
          onCode={openResult}
          onTypeCode={() => setIsSheetOpen(true)}
        />
      </DarkScheme>
      <Sheet onClose={() => setIsSheetOpen(false)}>
        {isSheetOpen && (
          <SheetPage title={words.type.title} footer={submitButton}>
            <VerificationCodeField {...fieldProps} autoFocus />
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}
