import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { passkeySkipNote } from '@handfast/core/ceremony/describe-ceremony';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Pad } from './Pad';
import type { StepProps } from './step-props';

export function DrawStep({ flow, state, errorMessage, view }: StepProps & { view: CeremonyView }): VNode {
  const language = useLanguage();
  const messages = signing[language];

  return (
    <>
      <Hero icon="create" title={messages.drawTitle} />
      <Pad drawing={state.drawing} name={view.declaredName} onStroke={flow.addStroke} />
      <div class="spread">
        <Button look="plain" icon="arrow-undo-outline" onPress={flow.undo}>
          {messages.undo}
        </Button>
        <Button look="plain" icon="trash-outline" onPress={flow.clear}>
          {messages.clear}
        </Button>
      </div>
      <p class="hint centred">{passkeySkipNote(view, language)}</p>
      <div class="actions">
        <Notice text={errorMessage} />
        <Button onPress={flow.finishDrawing}>{messages.continue}</Button>
      </div>
    </>
  );
}
