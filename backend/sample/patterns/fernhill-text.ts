import type { Chart } from '../types';
import { fernhillSizes as sizes } from './fernhill-sizes';
import { bySize, chartRounds, parentheses, plus, writtenWith } from './writing';

const text = writtenWith(parentheses);
const n = bySize(sizes);
const color = (square: string) => (square === 'o' ? 'CC' : 'MC');

const body = (band: string) => text`
  BODY
  With smaller circular needle and MC, cast on ${n('castOn')} sts.
  Place a marker for the beginning of the round and join, being careful not to twist.
  Rnd 1: *K2, p2; rep from * to end.
  Rnds 2-12: Work as Rnd 1.
  Change to larger circular needle.
  Rnd 13: K${n('hemHalf')}, pm for side, knit to end.
  Rnd 14: Knit.

  Hem band
  Join CC. Follow the Fern band chart or the rounds below, keeping the floats loose.
  ${band}
  Break CC and continue with MC.

  Waist decreases
  Rnd 1 (decrease): *K2, k2tog, knit to 4 sts before marker, ssk, k2, sm; rep from * once more. [4 sts decreased]
  Rnds 2-6: Knit.
  Repeat Rnds 1-6 three more times. [${n('waist')} sts]
  Work 4 rnds in stockinette.

  Bust increases
  Rnd 1 (increase): *K2, m1L, knit to 2 sts before marker, m1R, k2, sm; rep from * once more. [4 sts increased]
  Rnds 2-6: Knit.
  Work Rnds 1-6 twice in total. [${n('chestSts')} sts]

  Upper body
  Rnd 1: Knit.
  Repeat Rnd 1 until body measures ${n('body')} in / ${n('bodyCm')} cm from cast-on edge.

  BACK
  Place the last ${n('half')} sts of the round on hold for the front and remove the markers. [${n('half')} sts]
  The back is worked flat, in rows.
  ${armholes}
  Work ${n('straightRows')} rows in stockinette, ending with a WS row.

  Back shoulders
  Row 1 (RS): Bind off ${n('step')} sts, knit to end.
  Row 2 (WS): Bind off ${n('step')} sts, purl to end.
  Row 3: Bind off ${n('step')} sts, knit to end.
  Row 4: Bind off ${n('step')} sts, purl to end.
  Row 5: Bind off ${n('lastStep')} sts, knit to end.
  Row 6: Bind off ${n('lastStep')} sts, purl to end. [${n('neck')} sts]
  Break yarn and place the remaining ${n('neck')} sts on hold for the back neck.
`;

/** The body and the sleeve cap are shaped alike, so that they meet row for row. */
const underarmShaping = (afterBindOff: number[], afterDecreases: number[]) =>
  text`
    Row 1 (RS): Bind off ${n('underarm')} sts, knit to end.
    Row 2 (WS): Bind off ${n('underarm')} sts, purl to end. [${afterBindOff} sts]
    Row 3 (decrease): K1, ssk, knit to last 3 sts, k2tog, k1. [2 sts decreased]
    Row 4: Purl.
    Repeat the last two rows ${n('moreArmholeDecs')} more times. [${afterDecreases} sts]
  `.join('\n');

const armholes = underarmShaping(n('afterUnderarm'), n('upper'));

const front = text`
  FRONT
  Return the ${n('half')} held front sts to the larger needle and join MC with RS facing.
  ${armholes}
  Work ${n('frontRows')} rows in stockinette, ending with a WS row.

  Left front neck
  With RS facing, place the last ${n('frontSide')} sts on the needle on hold for the right front.
  Place the ${n('frontNeck')} sts beside them on hold for the front neck. [${n('frontSide')} sts]
  Row 1 (RS): Knit.
  Row 2 (WS): Bind off 3 sts, purl to end. [${plus(n('shoulder'), 4)} sts]
  Row 3: Knit.
  Row 4: Bind off 2 sts, purl to end. [${plus(n('shoulder'), 2)} sts]
  Row 5 (decrease): Knit to last 3 sts, k2tog, k1.
  Row 6: Purl.
  Row 7 (decrease): Knit to last 3 sts, k2tog, k1. [${n('shoulder')} sts]
  Row 8: Purl.
  Row 9: Knit.
  Row 10: Purl.
  Repeat Rows 9 and 10 three more times.

  Left shoulder
  Row 1 (RS): Bind off ${n('step')} sts, knit to end.
  Row 2 (WS): Purl.
  Row 3: Bind off ${n('step')} sts, knit to end. [${n('lastStep')} sts]
  Row 4: Purl.
  Bind off the remaining ${n('lastStep')} sts.

  Right front neck
  Return the ${n('frontSide')} held right front sts to the larger needle and join MC at the neck edge with RS facing.
  Row 1 (RS): Bind off 3 sts, knit to end. [${plus(n('shoulder'), 4)} sts]
  Row 2 (WS): Purl.
  Row 3: Bind off 2 sts, knit to end. [${plus(n('shoulder'), 2)} sts]
  Row 4: Purl.
  Row 5 (decrease): K1, ssk, knit to end.
  Row 6: Purl.
  Row 7 (decrease): K1, ssk, knit to end. [${n('shoulder')} sts]
  Row 8: Purl.
  Row 9: Knit.
  Row 10: Purl.
  Work Rows 9 and 10 four times in total.

  Right shoulder
  Row 1 (RS): Knit.
  Row 2 (WS): Bind off ${n('step')} sts, purl to end.
  Row 3: Knit.
  Row 4: Bind off ${n('step')} sts, purl to end. [${n('lastStep')} sts]
  Row 5: Knit.
  Bind off the remaining ${n('lastStep')} sts.
`;

/** The sleeve's increases for the two sizes that start at `first`, which share a rate. */
const increases = (first: number, every: number) => {
  const pair = bySize(sizes.slice(first, first + 2));
  return text`
    Sizes ${pair('size').join(' and ')} only:
    Rnd 1 (increase): K1, m1L, knit to last st, m1R, k1. [2 sts increased]
    Rnds 2-${every}: Knit.
    Work Rnds 1-${every} a total of ${pair('sleeveIncs')} times. [${pair('armSts')} sts]
  `.join('\n');
};

const sleeves = (band: string) => text`
  SLEEVES (make 2)
  With smaller double-pointed needles and MC, cast on ${n('cuff')} sts.
  Place a marker for the beginning of the round and join, being careful not to twist.
  Rnd 1: *K2, p2; rep from * to end.
  Rnds 2-14: Work as Rnd 1.
  Change to larger double-pointed needles.
  Sizes XS and S only:
  Rnd 15 (increase): *K5, m1L; rep from * to end. [48 sts]
  Size M only:
  Rnd 15 (increase): *K11, m1L; rep from * to end. [48 sts]
  Sizes L, XL and 2XL only:
  Rnd 15 (increase): *K6, m1L; rep from * to end. [56 sts]
  All sizes:
  Rnd 16: Knit. [${n('forearm')} sts]

  Cuff band
  Join CC and follow the Fern band chart or the rounds below.
  ${band}

  Sleeve shaping
  Continue with MC, carrying CC loosely up the inside of the sleeve.
  AT THE SAME TIME, work every 6th round in CC for a pinstripe, all the way to the underarm.
  ${increases(0, 6)}
  ${increases(2, 5)}
  ${increases(4, 4)}
  All sizes:
  Plain rnd: Knit.
  Repeat the last rnd until sleeve measures ${n('sleeve')} in / ${n('sleeveCm')} cm from cast-on edge.

  Sleeve cap
  Break CC and remove the marker. The cap is worked flat, in MC.
  ${underarmShaping(n('capStart'), n('capTop'))}
  Bind off the remaining ${n('capTop')} sts loosely, leaving a long tail for sewing.
`;

const elbowPatches = text`
  ELBOW PATCHES (make 2)
  With a pair of smaller double-pointed needles and CC, cast on 8 sts.
  Row 1 (WS): Purl.
  Row 2 (RS): K1, m1L, knit to last st, m1R, k1. [10 sts]
  Row 3: Purl.
  Row 4: K1, m1L, knit to last st, m1R, k1. [12 sts]
  Row 5: Purl.
  Row 6: K1, m1L, knit to last st, m1R, k1. [14 sts]
  Row 7: Purl.
  Row 8: K1, m1L, knit to last st, m1R, k1. [16 sts]
  Row 9: Purl.
  Work 16 rows in stockinette, ending with a WS row.
  Row 26 (RS): K1, ssk, knit to last 3 sts, k2tog, k1. [14 sts]
  Row 27: Purl.
  Row 28: K1, ssk, knit to last 3 sts, k2tog, k1. [12 sts]
  Row 29: Purl.
  Row 30: K1, ssk, knit to last 3 sts, k2tog, k1. [10 sts]
  Row 31: Purl.
  Row 32: K1, ssk, knit to last 3 sts, k2tog, k1. [8 sts]
  Row 33: Purl.
  Bind off all sts, leaving a 30 in tail for sewing.
`;

const finishing = text`
  NECKBAND
  Sew the front shoulders to the back shoulders with mattress stitch.
  Use the smaller 16 in circular needle and MC, and begin at the right shoulder seam with RS facing.
  Set-up rnd: K${n('neck')} held back neck sts, pick up and knit ${n('neckPickUp')} sts down the left neck, k${n('frontNeck')} held front neck sts, pick up and knit ${n('neckPickUp')} sts up the right neck, pm. [${n('neckband')} sts]
  Rnd 1: *K2, p2; rep from * to end.
  Rnds 2-6: Work as Rnd 1.
  Join CC and break MC.
  Rnd 7: Knit.
  Bind off all sts loosely in rib, and check that the neck goes over your head before you cut the yarn.

  FINISHING
  Soak all the pieces in cool water for 20 minutes, then press out the water in a towel.
  Lay them flat, pat them to the finished measurements and leave them to dry.
  Pin each sleeve into its armhole, with the middle of the cap at the shoulder seam.
  Sew the top of the cap to the straight edge of the armhole, then the slopes and the underarm.
  Try the sweater on, bend each arm and pin a patch over the point of the elbow.
  Slide a piece of card into the sleeve and whipstitch the patch in place, one stitch in from its edge.
  Close any gap at the underarms with the nearest yarn tail.
  Weave in the ends on the WS, each into its own colour.
  Steam the seams lightly, keeping the iron off the ribbing.
`;

export function fernhillText(chart: Chart): string[] {
  const band = chartRounds(
    chart,
    (square, count) => `k${count} ${color(square)}`,
    (square) => `Knit with ${color(square)}.`,
  );
  const sizing = text`
    Sizes: ${n('size')}.
    Finished chest: ${n('chest')} in.
  `;
  return [...sizing, ...body(band), ...front, ...sleeves(band), ...elbowPatches, ...finishing];
}
