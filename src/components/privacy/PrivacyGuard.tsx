export function PrivacyGuard(): null {
  return null;
}
