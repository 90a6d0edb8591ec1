import type { Craft } from '../catalog/terms';
import type { Reading } from '../pattern/types';
import type { Project } from './project';

type CounterLabel = Project['counterLabel'];

const OWN_WORDS: Partial<Record<Craft, string>> = { weaving: 'pick', spinning: 'turn' };

/** What one tap counts. A weaver's row is a pick, and a spinner counts turns. */
export function unitOf(label: CounterLabel, [craft]: readonly Craft[] = []): string {
  return (label === 'row' && craft && OWN_WORDS[craft]) || label;
}

/** A new project counts rounds if its pattern has rounds and no rows. */
export function firstLabel({ plan }: Reading): CounterLabel {
  const units = new Set(plan.blocks.map(({ unit }) => unit));
  return units.has('Rnd') && !units.has('Row') ? 'round' : 'row';
}
