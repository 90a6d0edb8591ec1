import { readPattern } from '../reading';
import { stepAt } from '../step';
import { advance, moveOn } from '../walk';

export const SIZES = ['S', 'M', 'L', 'XL'];

export const linesOf = (text: string) =>
  text
    .trim()
    .split('\n')
    .map((line, index) => ({ id: `l${index}`, text: line.trim() }));

export const read = (text: string, size: string | null = 'M') => readPattern(linesOf(text), SIZES, size);

/** Every step to the end of the pattern, with `heldRows` taps on each held line before "Move on". */
export function walk(reading: ReturnType<typeof read>, heldRows = 1) {
  const steps = [];
  let place = null;
  for (let step = stepAt(reading, place); step.ended !== 'pattern'; step = stepAt(reading, place)) {
    if (step.hold && step.rowsDone >= heldRows) place = moveOn(reading, place);
    else {
      steps.push({ ...step, place, title: step.label.join(' · ') });
      place = advance(reading, place);
    }
  }
  return steps;
}
