import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useShowsPersonalData } from '../../hooks/privacy/useShowsPersonalData';
import { useLifecycleState } from '../../hooks/useLifecycleState';
import { useServices } from '../../hooks/useServices';
import { HeroGradient } from '../common/HeroGradient';
import { Icon } from '../common/Icon';

/**
 * Keeps personal data out of the app switcher. The native protection acts even while JavaScript is
 * busy; this view replaces its blur on iOS with an opaque cover.
 */
export function AppSwitcherCover(): ReactElement | null {
  const { screenProtection } = useServices();
  const showsPersonalData = useShowsPersonalData();
  const isActive = useLifecycleState() === 'active';

  useEffect(() => {
    void screenProtection.setAppSwitcherHidden(showsPersonalData);
  }, [screenProtection, showsPersonalData]);

  if (isActive || !showsPersonalData) return null;
  return (
    <View testID="app-switcher-cover" className="absolute inset-0 items-center justify-center">
      <HeroGradient />
      <View>
        <Icon name="shield-lock-outline" size={72} color="onBackdrop" />
      </View>
    </View>
  );
}
