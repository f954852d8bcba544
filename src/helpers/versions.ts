/** For versions such as "1.10.0". */
export function isOlder(version: string, than: string): boolean {
  const wanted = than.split('.').map(Number);
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - (wanted[index] ?? 0))
    .find(Boolean);
  return (firstDifference ?? 0) < 0;
}
