import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { passkeySkipNote } from '@handfast/core/ceremony/summary';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { Button } from '../ui/Button';
import { Title } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Pad } from './Pad';
import type { StepProps } from './step-props';

export function DrawStep({ flow, state, fault, view }: StepProps & { view: CeremonyView }): VNode {
  const language = useLanguage();
  const t = signing[language];

  return (
    <>
      <div class="hero">
        <Title text={t.drawTitle} />
        <p class="muted" dir="auto">
          {view.declaredName}
        </p>
      </div>
      <Pad drawing={state.drawing} onStroke={flow.addStroke} />
      <div class="spread">
        <Button look="plain" icon="arrow-undo-outline" onPress={flow.undo}>
          {t.undo}
        </Button>
        <Button look="plain" icon="trash-outline" onPress={flow.clear}>
          {t.clear}
        </Button>
      </div>
      <p class="hint centred">{passkeySkipNote(view, language)}</p>
      <div class="actions">
        <Notice text={fault} />
        <Button onPress={flow.finishDrawing}>{t.continue}</Button>
      </div>
    </>
  );
}
