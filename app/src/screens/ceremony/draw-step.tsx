import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { passkeySkipNote } from '@handfast/core/ceremony/describe-ceremony';
import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Hero } from '@/components/states';
import { Heading } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import type { CeremonyProps } from '@/queries/ceremony';
import { layout } from '@/theme';
import { StepHint } from './step-hint';
import { Pad } from './pad';
import { StepScreen } from './step-screen';

/** Below these window heights the icon, then the title, would push the pad behind the footer. */
const MIN_HEIGHT_FOR_ICON = 700;
const MIN_HEIGHT_FOR_TITLE = 480;

export function DrawStep({ flow, state, view }: CeremonyProps & { view: CeremonyView }): ReactNode {
  const language = useLanguage();
  const messages = signing[language];
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;

  return (
    <StepScreen flow={flow} state={state} action={{ label: messages.continue, onPress: flow.finishDrawing }}>
      {scaledHeight >= MIN_HEIGHT_FOR_ICON ? (
        <Hero icon="create" title={messages.drawTitle} />
      ) : (
        scaledHeight >= MIN_HEIGHT_FOR_TITLE && <Heading center>{messages.drawTitle}</Heading>
      )}
      <Pad drawing={state.drawing} name={view.declaredName} onStroke={flow.addStroke} />
      <View style={[layout.spread, { justifyContent: 'space-evenly' }]}>
        <Button kind="plain" icon="arrow-undo-outline" label={messages.undo} onPress={flow.undo} />
        <Button kind="plain" icon="trash-outline" label={messages.clear} onPress={flow.clear} />
      </View>
      <StepHint text={flow.surface === 'web' && passkeySkipNote(view, language)} />
    </StepScreen>
  );
}
