import type { ComponentType, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ThemedText } from '../../src/components/common/ThemedText';
import { CameraSection } from './CameraSection';
import { ChipSection } from './ChipSection';
import type { SectionProps } from './controls';
import { CoverSection } from './CoverSection';
import { DeviceSection } from './DeviceSection';
import { FaceSection } from './FaceSection';
import { LogSection } from './LogSection';
import { VerifySection } from './VerifySection';

const sections: Record<string, ComponentType<SectionProps>> = {
  'Document on the reader': ChipSection,
  Business: VerifySection,
  Selfie: FaceSection,
  'Covered copies': CoverSection,
  Camera: CameraSection,
  'Log and lock': LogSection,
  Device: DeviceSection,
};

export function ScenarioPanel(props: SectionProps): ReactElement {
  return (
    <ScrollView role="complementary" aria-label="Scenarios" className="flex-1 bg-backdrop">
      <View className="flex-row flex-wrap gap-3 p-3">
        <ThemedText variant="caption" color="onBackdropMuted" className="w-full px-1">
          This panel stands in for the hardware and the business. Open a sample request or start
          from Home, and change what happens here at any time.
        </ThemedText>
        {Object.entries(sections).map(([title, Section]) => (
          <View
            key={title}
            className="shrink grow basis-[340px] gap-3 rounded-card border border-backdrop-control p-3.5"
          >
            <ThemedText variant="rowTitle" color="onBackdrop">
              {title}
            </ThemedText>
            <Section {...props} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
