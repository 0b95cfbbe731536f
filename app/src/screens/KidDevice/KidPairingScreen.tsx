export function KidPairingScreen(): null {
  return null;
}
