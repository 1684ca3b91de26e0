import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { useWords } from '../ui/language';
import { Modal } from '../ui/Modal';
import { useScan, type ScanHandlers } from './use-scan';

export function Scanner(handlers: ScanHandlers): VNode {
  const t = useWords(verifyWords);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [lit, setLit] = useState(false);
  const { camera, hasInvalidScan } = useScan(video, handlers);
  const hasTorch = (camera?.getCapabilities?.() as { torch?: boolean } | undefined)?.torch;
  const close = (): void => handlers.onEnd('closed');

  async function switchTorch(): Promise<void> {
    await camera?.applyConstraints({ advanced: [{ torch: !lit } as MediaTrackConstraintSet] });
    setLit(!lit);
  }

  return (
    <Modal look="scanner" label={t.scan.open} onClose={close}>
      <video ref={setVideo} muted playsInline aria-hidden="true" />
      <div class="split">
        <h2>{t.title}</h2>
        {hasTorch && (
          <button class="round" aria-label={lit ? t.scan.torchOff : t.scan.torchOn} onClick={switchTorch}>
            <Icon name="flash-outline" />
          </button>
        )}
      </div>
      <div class="hero">
        <svg class="brackets" viewBox="0 0 100 100" aria-hidden="true">
          <path d="M2 22v-8Q2 2 14 2h8M78 2h8q12 0 12 12v8M98 78v8q0 12-12 12h-8M22 98h-8Q2 98 2 86v-8" />
        </svg>
        <p role="status">{hasInvalidScan ? t.scan.notOurs : t.scan.hint}</p>
      </div>
      <Button onPress={close}>{t.type.open}</Button>
    </Modal>
  );
}
