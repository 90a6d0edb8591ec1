/** Runs in the page. Lists controls that are too small or out of reach, and text that runs off the screen. */
export function layoutFaults() {
  const CONTROLS = 'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const scrolls = (element, axis) =>
    element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));

  return [...front.querySelectorAll(`${CONTROLS}, [dir=auto]`)].flatMap((element) => {
    if (!element.checkVisibility({ opacityProperty: true })) return [];
    const { left, right, top, bottom, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(CONTROLS);
    // An abbreviation within a sentence is also listed in the line's details.
    const isInline = element.parentElement.closest('[dir=auto]');
    const faults = [
      isControl && !isInline && Math.min(width, height) < 43.5 && `is ${width} × ${height}`,
      (left < -1 || right > innerWidth + 1) && !scrolls(element, 'overflowX') && 'runs off the side',
      (top < -1 || bottom > innerHeight + 1) && !scrolls(element, 'overflowY') && 'is out of reach',
    ];
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    return faults.filter(Boolean).map((fault) => `"${name}" ${fault}`);
  });
}
