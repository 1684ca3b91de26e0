import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { passkeySkipNote } from '@handfast/core/ceremony/summary';
import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Hero } from '@/components/states';
import { Heading } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import type { Ceremony } from '@/queries/ceremony';
import { layout } from '@/theme';
import { Aside } from './device-steps';
import { Pad } from './pad';
import { StepScreen } from './step-screen';

/** On a shorter screen the picture would push the pad out of view. */
const HEIGHT_FOR_PICTURE = 700;

export function DrawStep({ flow, state, view }: Ceremony & { view: CeremonyView }): ReactNode {
  const language = useLanguage();
  const words = signing[language];
  const { height } = useWindowDimensions();

  return (
    <StepScreen flow={flow} state={state} action={{ label: words.continue, onPress: flow.finishDrawing }}>
      {height < HEIGHT_FOR_PICTURE ? (
        <Heading center>{words.drawTitle}</Heading>
      ) : (
        <Hero icon="create" title={words.drawTitle} />
      )}
      <Pad drawing={state.drawing} name={view.declaredName} onStroke={flow.addStroke} />
      <View style={[layout.spread, { justifyContent: 'space-evenly' }]}>
        <Button kind="plain" icon="arrow-undo-outline" label={words.undo} onPress={flow.undo} />
        <Button kind="plain" icon="trash-outline" label={words.clear} onPress={flow.clear} />
      </View>
      <Aside text={flow.surface === 'web' && passkeySkipNote(view, language)} />
    </StepScreen>
  );
}
