import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useChipStore } from '../useStores';

/** Returns the handler of Home's "Read my chip". */
export function useStartChipRead(): () => void {
  const navigation = useAppNavigation();
  const startJob = useChipStore((state) => state.startJob);
  return () => {
    startJob({ purpose: 'read' });
    navigation.navigate('ChipKey');
  };
}
