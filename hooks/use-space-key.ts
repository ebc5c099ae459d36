/** On a phone, the system handles a keyboard's Space key. */
export function useSpaceKey(): void {}
