/** A native app has no URL that outlives its navigation state. */
export function resetLocation(): void {}
