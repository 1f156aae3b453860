import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the handler of Home's "Verify for a business". */
export function useStartVerify(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('RequestEntry');
}
