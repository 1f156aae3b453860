/** Returns the handler of Home's "Read my chip". */
export function useStartChipRead(): () => void {
  return () => {};
}
