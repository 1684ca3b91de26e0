import { verifyWords } from '@handfast/core/lang/verify';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { useAnnounce } from '@/components/use-announce';
import { useWords } from '@/contexts/preferences';
import { CameraView } from '@/device/camera';
import { layout } from '@/theme';
import type { CameraAccess } from './use-camera-access';
import { useScanHandler } from './use-scan-handler';
import { PreviewScrim, Viewfinder } from './viewfinder';

interface ScannerProps {
  isTab: boolean;
  camera: CameraAccess;
  isPaused: boolean;
  onCode(code: string): void;
  onTypeCode(): void;
}

export function Scanner({ isTab, camera, isPaused, onCode, onTypeCode }: ScannerProps): ReactNode {
  const words = useWords(verifyWords);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { hasInvalidScan, handleScan } = useScanHandler(onCode);
  useAnnounce(hasInvalidScan ? words.scan.notOurs : null);

  // Tabs stay mounted, so the camera is unmounted on blur to release it.
  const isCameraActive = isFocused && camera.status === 'granted';
  if (isTorchOn && !isCameraActive) setIsTorchOn(false);
  const needsPermission = camera.status === 'undetermined';
  const scanHint = hasInvalidScan ? words.scan.notOurs : words.scan.hint;

  const preview = isCameraActive && (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        style={layout.fill}
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={isPaused ? undefined : handleScan}
        onMountError={camera.reportMountError}
      />
      <PreviewScrim />
    </View>
  );
  const torchButton = isCameraActive && (
    <RoundButton
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      filled={isTorchOn}
      label={isTorchOn ? words.scan.torchOff : words.scan.torchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen title={words.title} large={isTab} backdrop={preview} trailing={torchButton}>
      {isFocused && <StatusBar style="light" />}
      <Viewfinder message={needsPermission ? words.scan.ask : scanHint} showsPlaceholder={needsPermission} />
      {needsPermission && (
        <Button icon="camera-outline" label={words.scan.open} onPress={camera.requestAccess} />
      )}
      <Button
        kind={needsPermission ? 'tinted' : 'filled'}
        icon="keypad"
        label={words.type.open}
        onPress={onTypeCode}
      />
    </Screen>
  );
}
