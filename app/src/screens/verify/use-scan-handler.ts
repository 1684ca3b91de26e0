import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';

/** After a result is closed, its QR code is usually still in view. It is ignored for this long. */
const RESCAN_DELAY_MS = 3_000;
const INVALID_SCAN_MESSAGE_MS = 3_000;

interface ScanHandler {
  /** True shortly after scanning a QR code that contains no verification code. */
  hasInvalidScan: boolean;
  handleScan(scan: { data: string }): void;
}

/** Calls `onCode` at most once each time the screen gains focus. A scanned URL is parsed and never opened. */
export function useScanHandler(onCode: (code: string) => void): ScanHandler {
  const { haptics } = useServices();
  const [hasInvalidScan, setHasInvalidScan] = useState(false);
  const hasScanned = useRef(false);
  const ignoredCode = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      hasScanned.current = false;
      const timer = setTimeout(() => (ignoredCode.current = null), RESCAN_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  useEffect(() => {
    if (!hasInvalidScan) return;
    const timer = setTimeout(() => setHasInvalidScan(false), INVALID_SCAN_MESSAGE_MS);
    return () => clearTimeout(timer);
  }, [hasInvalidScan]);

  function handleScan({ data }: { data: string }): void {
    const code = parseVerificationCode(data);
    if (!code) return setHasInvalidScan(true);
    if (hasScanned.current || code === ignoredCode.current) return;
    hasScanned.current = true;
    ignoredCode.current = code;
    haptics.tap();
    onCode(code);
  }

  return { hasInvalidScan, handleScan };
}
