import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { undoStroke } from '@handfast/core/ceremony/drawing';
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
  const { drawing } = state;
  return (
    <>
      <div class="hero">
        <Title text={t.drawTitle} />
        <p class="muted" dir="auto">
          {view.declaredName}
        </p>
      </div>
      <Pad drawing={drawing} onChange={flow.draw} />
      <div class="spread">
        <Button look="plain" icon="arrow-undo-outline" onPress={() => flow.draw(undoStroke(drawing))}>
          {t.undo}
        </Button>
        <Button look="plain" icon="trash-outline" onPress={() => flow.draw([])}>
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
