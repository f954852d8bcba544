export function usePush(_openLink: (path: string) => void): void {}
