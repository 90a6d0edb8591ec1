/** Browsers get no haptics: most lack them, and the rest log an error before the first tap. */
export function haptic(): void {}
