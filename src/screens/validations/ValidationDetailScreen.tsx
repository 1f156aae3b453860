export function ValidationDetailScreen(): null {
  return null;
}
