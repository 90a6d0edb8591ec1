export type Point = { x: number; y: number };

function span({ touches: [a, b] }: TouchEvent) {
  return (
    a &&
    b && {
      length: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY),
      x: (a.clientX + b.clientX) / 2,
      y: (a.clientY + b.clientY) / 2,
    }
  );
}

/** Reports each step of a two-finger pinch as a factor about its centre. */
export function watchPinch(
  element: HTMLElement,
  onStep: (factor: number, centre: Point) => void,
  onEnd: () => void,
): void {
  let last: ReturnType<typeof span>;
  element.addEventListener('touchstart', (event) => (last = span(event)));
  element.addEventListener(
    'touchmove',
    (event) => {
      const now = span(event);
      if (!now || !last) return;
      if (event.cancelable) event.preventDefault();
      onStep(now.length / last.length, now);
      last = now;
    },
    { passive: false },
  );
  for (const type of ['touchend', 'touchcancel']) {
    element.addEventListener(type, () => {
      if (last) onEnd();
      last = undefined;
    });
  }
}
