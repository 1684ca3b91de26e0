import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { useEffect, useState } from 'preact/hooks';

export type ScanEndReason = 'closed' | 'denied' | 'unavailable';

export interface ScanHandlers {
  onCode: (code: string) => void;
  onEnd: (why: ScanEndReason) => void;
}

interface Scan {
  camera?: MediaStreamTrack;
  hasInvalidScan: boolean;
}

const SCAN_INTERVAL_MS = 150;

/** Runs the camera into `video` until it sees a verification code. A scanned address is never opened. */
export function useScan(video: HTMLVideoElement | null, { onCode, onEnd }: ScanHandlers): Scan {
  const [camera, setCamera] = useState<MediaStreamTrack>();
  const [hasInvalidScan, setHasInvalidScan] = useState(false);

  useEffect(() => {
    let wanted = true;
    let track: MediaStreamTrack | undefined;

    async function scan(screen: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
      [track] = stream.getVideoTracks();
      if (!wanted) return;
      setCamera(track);
      screen.srcObject = stream;
      const [{ detector }] = await Promise.all([import('./decoder'), screen.play()]);
      while (wanted) {
        const seen = await detector.detect(screen);
        const code = seen.map(({ rawValue }) => parseVerificationCode(rawValue)).find(Boolean);
        if (code && wanted) {
          navigator.vibrate?.(20);
          return onCode(code);
        }
        if (seen.length) setHasInvalidScan(true);
        await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
      }
    }

    if (video) {
      scan(video)
        .catch((error: Error) => wanted && onEnd(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'))
        .finally(() => track?.stop());
    }
    return () => {
      wanted = false;
      track?.stop();
    };
  }, [video, onCode, onEnd]);

  return { camera, hasInvalidScan };
}
