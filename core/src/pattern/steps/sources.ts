import type { Block } from '../plan';
import type { Track } from './track';

/** Names are looked for in every repeat, so only this many sections are remembered. */
const MAX_NAMED_SECTIONS = 100;

interface Source {
  title: string;
  track: Track;
  numbered: Block[];
}

/** Sections whose rows can be called by name: "Work Rows 1-8 of Lace Panel", "Work in Seed Stitch". */
export class Sources {
  private readonly sources: Source[] = [];

  remember(title: string | null, track: Track): void {
    if (!title || track.numbered.length === 0) return;
    this.sources.unshift({ title: title.toLowerCase(), track, numbered: track.numbered });
    this.sources.length = Math.min(this.sources.length, MAX_NAMED_SECTIONS);
  }

  /** The one section that a line names. */
  namedIn(text: string): Source | null {
    const words = ` ${text
      .slice(0, 300)
      .toLowerCase()
      .replace(/[.,;:()]/g, ' ')} `;
    const named = this.sources.filter(
      ({ title }) =>
        words.includes(title) &&
        [' of ', ' of the ', ' in ', ' from ', ' for '].some((lead) => words.includes(`${lead}${title} `)),
    );
    return named.length === 1 ? (named[0] ?? null) : null;
  }
}
