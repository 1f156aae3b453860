import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useServices } from './useServices';

/** Blocks screenshots and recordings while the calling screen has the focus. */
export function useCaptureBlock(): void {
  const { screenProtection } = useServices();
  const key = useId();
  useFocusEffect(
    useCallback(() => {
      void screenProtection.blockCapture(key);
      return () => void screenProtection.allowCapture(key);
    }, [screenProtection, key]),
  );
}
