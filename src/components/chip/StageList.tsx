import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanStage } from '../../store/chip/chipFlow';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Spinner } from '../common/Spinner';
import { ThemedText } from '../common/ThemedText';

const stages: ScanStage[] = ['connecting', 'authenticating', 'reading', 'checking'];

interface StageRowProps {
  stage: ScanStage;
  state: 'done' | 'active' | 'pending';
  fraction: number;
}

function StageRow({ stage, state, fraction }: StageRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`chip.scan.stages.${stage}`);
  const showsBytes =
    stage === 'reading' && state !== 'done' && (state === 'active' || fraction > 0);
  return (
    <View className="gap-1.5">
      <View
        accessible
        role="group"
        aria-label={t(`chip.scan.stageStates.${state}`, { stage: label })}
        className="flex-row items-center gap-3"
      >
        <View className="h-6 w-6 items-center justify-center">
          {state === 'done' && <Icon name="check-circle" size={22} color="success" />}
          {state === 'active' && <Spinner />}
          {state === 'pending' && <Icon name="circle-outline" size={22} color="outline" />}
        </View>
        <ThemedText variant={state === 'active' ? 'bodyStrong' : 'body'} className="flex-1">
          {label}
        </ThemedText>
        {showsBytes && (
          <ThemedText variant="caption">
            {t('chip.scan.percent', { percent: Math.round(fraction * 100) })}
          </ThemedText>
        )}
      </View>
      {showsBytes && (
        <View className="pl-9">
          <ProgressBar label={label} fraction={fraction} />
        </View>
      )}
    </View>
  );
}

interface StageListProps {
  activeStage: ScanStage;
  fraction: number;
}

export function StageList({ activeStage, fraction }: StageListProps): ReactElement {
  const activeIndex = stages.indexOf(activeStage);
  return (
    <Card className="gap-3 p-4">
      {stages.map((stage, index) => {
        const inactiveState = index < activeIndex ? 'done' : 'pending';
        const state = index === activeIndex ? 'active' : inactiveState;
        return <StageRow key={stage} stage={stage} state={state} fraction={fraction} />;
      })}
    </Card>
  );
}
