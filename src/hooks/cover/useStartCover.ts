/** Returns the handler of Home's "Cover a copy". */
export function useStartCover(): () => void {
  return () => {};
}
