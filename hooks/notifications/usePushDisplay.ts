export function usePushDisplay(): void {}
