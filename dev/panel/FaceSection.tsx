import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelChoice, type SectionProps } from './controls';

export function FaceSection({ standIns }: SectionProps): ReactElement {
  const { scenario } = standIns.face;
  const { subject, modelState, pausedStage } = useStore(scenario);

  return (
    <>
      <PanelChoice
        label="The selfie shows"
        options={{
          'The holder': 'holder',
          'Another person': 'other_person',
          'A still photo': 'still_photo',
          Nobody: 'no_face',
          'Two faces': 'multiple_faces',
          'Too far': 'too_far',
          'Too close': 'too_close',
          'Off centre': 'off_center',
          'Turned away': 'turned_away',
          'Too dark': 'too_dark',
        }}
        value={subject}
        onChange={(value) => scenario.setState({ subject: value })}
      />
      <PanelChoice
        label="Pause the selfie at"
        options={{
          Never: 'none',
          'Hold still': 'hold_still',
          Blink: 'close_eyes',
          'Open eyes': 'open_eyes',
        }}
        value={pausedStage}
        onChange={(value) => scenario.setState({ pausedStage: value })}
      />
      <PanelChoice
        label="Face models"
        options={{
          Work: 'ready',
          'Keep loading': 'pending',
          'Find no face in the portrait': 'no_face',
          Fail: 'model_failure',
        }}
        value={modelState}
        onChange={(value) => scenario.setState({ modelState: value })}
      />
    </>
  );
}
