export function usePushes(): void {}
