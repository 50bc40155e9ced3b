/** Replaces the URL with the app's root, so that the next session starts at its first tab. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/app/');
}
