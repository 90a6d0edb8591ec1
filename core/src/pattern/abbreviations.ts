/** The built-in glossary. Keys are in lower case; "a|b" gives two spellings one meaning. */
export type Terms = Record<string, string>;

export const GENERAL: Terms = {
  alt: 'Alternate: every second one.',
  approx: 'Approximately.',
  beg: 'Beginning.',
  cc: 'Contrast colour.',
  cont: 'Continue.',
  'dec|decs': 'Decrease: end with fewer stitches than you began with.',
  foll: 'Following.',
  'inc|incs': 'Increase: end with more stitches than you began with.',
  mc: 'Main colour.',
  'patt|pat': 'Pattern: the stitch pattern that you have been working.',
  pm: 'Place a marker.',
  prev: 'Previous.',
  rem: 'Remaining.',
  rep: 'Repeat.',
  'rnd|rnds': 'Round: one circuit of work that is joined in a ring.',
  rs: 'Right side: the face of the fabric that will be seen.',
  sm: 'Slip the marker across and carry on.',
  'st|sts': 'Stitch, stitches.',
  tog: 'Together.',
  ws: 'Wrong side: the back of the fabric.',
  'yd|yds': 'Yards. One yard is 0.91 metres.',
};

export const KNITTING: Terms = {
  bo: 'Bind off, also called cast off.',
  bor: 'Beginning of the round.',
  c4b: 'Hold 2 stitches on a cable needle at the back, knit 2, then knit the held 2. Crosses to the right.',
  c4f: 'Hold 2 stitches on a cable needle at the front, knit 2, then knit the held 2. Crosses to the left.',
  'cdd|s2kp|s2kpo':
    'Slip 2 together as if to knit, knit 1, pass both slipped stitches over. Two fewer, centred.',
  cn: 'Cable needle.',
  co: 'Cast on.',
  'dpn|dpns': 'Double-pointed needles.',
  k: 'Knit. A number after it says how many stitches.',
  k2tog: 'Knit 2 stitches together as one. One fewer, leaning right.',
  k3tog: 'Knit 3 stitches together as one. Two fewer, leaning right.',
  kfb: 'Knit into the front and then the back of one stitch. One more.',
  kwise: 'Knitwise: with the needle going in as if to knit.',
  lh: 'Left hand.',
  m1: 'Make one: lift the strand between the needles and knit it twisted. One more.',
  m1l: 'Lift the strand between the needles from the front and knit through its back. One more, leaning left.',
  m1p: 'Lift the strand between the needles and purl it twisted. One more.',
  m1r: 'Lift the strand between the needles from the back and knit through its front. One more, leaning right.',
  p: 'Purl. A number after it says how many stitches.',
  p2tog: 'Purl 2 stitches together as one. One fewer.',
  p3tog: 'Purl 3 stitches together as one. Two fewer.',
  pfb: 'Purl into the front and then the back of one stitch. One more.',
  psso: 'Pass the slipped stitch over the one just worked and off the needle.',
  pwise: 'Purlwise: with the needle going in as if to purl.',
  rh: 'Right hand.',
  sk2p: 'Slip 1, knit 2 together, pass the slipped stitch over. Two fewer, leaning left.',
  'skp|skpo': 'Slip 1, knit 1, pass the slipped stitch over. One fewer, leaning left.',
  sl: 'Slip: move a stitch to the right needle without working it, as if to purl unless told otherwise.',
  ssk: 'Slip 2 stitches one at a time as if to knit, then knit them together through the back. One fewer, leaning left.',
  ssp: 'Slip 2 stitches one at a time as if to knit, return them, and purl them together through the back. One fewer.',
  'st st': 'Stockinette or stocking stitch: knit on the right side and purl on the wrong side.',
  tbl: 'Through the back loop, which twists the stitch.',
  'w&t': 'Wrap and turn: wrap the yarn round the next stitch and turn before the row ends.',
  wyib: 'With the yarn held at the back.',
  wyif: 'With the yarn held at the front.',
  'yo|yfwd|yon|yrn': 'Yarn over: take the yarn over the needle to make a new stitch and a small hole.',
};

export const CROCHET: Terms = {
  'blo|bl': 'Back loop only: work under the far strand of the stitch.',
  'ch|chs': 'Chain: yarn over and draw it through the loop on the hook.',
  'ch-sp': 'Chain space: the gap beneath a chain.',
  'flo|fl': 'Front loop only: work under the near strand of the stitch.',
  fo: 'Fasten off: cut the yarn and draw it through the last loop.',
  mr: 'Magic ring: an adjustable loop that is pulled closed after the first round.',
  sk: 'Skip, or miss, a stitch.',
  'sl st|slst|ss':
    'Slip stitch: hook into the stitch, yarn over, and draw through the stitch and the loop together.',
  'sp|sps': 'Space.',
  tch: 'Turning chain: the chain that brings the hook up to the height of the next row.',
  'yo|yoh|yrh': 'Yarn over: wrap the yarn round the hook.',
};

/** Shortest first. The same stitch has one name in the US and the next one up in the UK. */
export const CROCHET_STITCHES = [
  {
    US: ['sc', 'single crochet'],
    UK: ['dc', 'double crochet'],
    how: 'hook into the stitch, draw up a loop, yarn over and draw through both loops',
  },
  {
    US: ['hdc', 'half double crochet'],
    UK: ['htr', 'half treble'],
    how: 'yarn over, hook into the stitch, draw up a loop, yarn over and draw through all 3 loops',
  },
  {
    US: ['dc', 'double crochet'],
    UK: ['tr', 'treble'],
    how: 'yarn over, hook into the stitch, draw up a loop, then work off 2 loops at a time, twice',
  },
  {
    US: ['tr', 'treble'],
    UK: ['dtr', 'double treble'],
    how: 'yarn over twice, hook into the stitch, draw up a loop, then work off 2 loops at a time, 3 times',
  },
  {
    US: ['dtr', 'double treble'],
    UK: ['trtr', 'triple treble'],
    how: 'yarn over 3 times, hook into the stitch, draw up a loop, then work off 2 loops at a time, 4 times',
  },
] as const;

export const WEAVING: Terms = {
  dent: 'One slot in the reed. A 12-dent reed has 12 to the inch.',
  epi: 'Ends per inch: how closely the warp threads are set.',
  'heddle|heddles': 'A wire or cord with an eye that carries one warp end.',
  ppi: 'Picks per inch: how closely the weft is beaten.',
  'selvedge|selvedges|selvage': 'The side edge of the cloth, where the weft turns.',
  sett: 'The spacing of the warp, in ends per inch.',
  sley: 'Draw the warp ends through the reed.',
  tabby: 'Plain weave: over one end and under the next.',
  wpi: 'Wraps per inch: how many turns of the yarn lie side by side in an inch.',
};

export const SPINNING: Terms = {
  grist: 'Length for weight, such as yards per pound.',
  'lazy kate': 'A stand that holds bobbins while you ply from them.',
  'niddy-noddy': 'A hand frame for winding yarn into a skein.',
  singles: 'One spun strand, before any plying.',
  tpi: 'Twists per inch.',
  wpi: 'Wraps per inch: how many turns of the yarn lie side by side in an inch.',
  ypp: 'Yards per pound.',
  z: 'Z twist, made with the wheel or spindle turning clockwise. S twist is the opposite.',
};
