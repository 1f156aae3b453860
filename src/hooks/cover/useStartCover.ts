import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCoverStore } from '../useStores';
import { useDefaultWatermark } from './useDefaultWatermark';

/** Returns the handler of Home's "Cover a copy". */
export function useStartCover(): () => void {
  const navigation = useAppNavigation();
  const setWatermarkText = useCoverStore((state) => state.setWatermarkText);
  const getDefaultWatermark = useDefaultWatermark();
  return () => {
    setWatermarkText(getDefaultWatermark());
    navigation.navigate('CoverCapture', { sideName: 'front' });
  };
}
