export function ValidationsScreen(): null {
  return null;
}
