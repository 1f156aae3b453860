/** Returns the handler of Home's "Verify for a business". */
export function useStartVerify(): () => void {
  return () => {};
}
