import { COUNT, expression, ROW_WORD } from '../words';
import { OPEN_WORK, readAction, SENTENCE_END, VERB, type Action } from './action';
import { rowsIn } from './ranges';

/** What the text after a row's label asks for, besides the `rows` that the label names. */

const OTHER_ROWS = expression(
  `\\b(?:rows|rounds|rnds|picks)\\b|\\b(?:\\d\\w*|one|this|last|every|another) (?:\\w+ )?${ROW_WORD}\\b|\\b${ROW_WORD} \\d`,
);

const NEXT_REQUEST = new RegExp(
  `${SENTENCE_END.source}|[,;] (?:then |and )?(?=rep(?:eat)? (?:this|these)(?: \\w+)? ${ROW_WORD}\\b)|[,;] then (?=(?:work|knit|purl) \\w+ ${ROW_WORD}\\b)`,
);

/** The clauses under a label for several rows may each be one of those rows. */
const requestsIn = (body: string, rows: number) => body.split(rows === 1 ? NEXT_REQUEST : SENTENCE_END);

/** "Row 3: Knit. Repeat this row twice more." asks for more rows after its own. */
function actionAfterRow(body: string, rows: number): Action | null {
  const later = requestsIn(body, rows)
    .slice(1)
    .filter((sentence) => OTHER_ROWS.test(sentence));
  return later.length > 0 ? readAction(later.join('. ')) : null;
}

const OPENS_WITH_ROWS = expression(`^${VERB}\\.? (?:(?!(?:to|across|in|of) )[\\w-]+ ){0,3}${ROW_WORD}\\b`);
const OUTLASTS_ROW = expression(
  `\\bfor (?!1 )${COUNT} (?:more )?${ROW_WORD}\\b|\\buntil (?:\\w+ ){1,3}measures\\b`,
);
/** In "Row 3: Join CC. Repeat Row 1.", the row begins at the second sentence. */
const PREPARATION =
  /^(?:(?:(?:(?:change|switch) to|join(?: in)?|with(?= \w+\.))(?: (?!and\b|knit|purl)\w+){1,2}|ch(?:ain)? ?\d|turn)(?:, | and |\. )){1,4}(?<=\. )(?!\w+ (?:this|these|(?:the )?last|\w+ more)\b)/i;

/** What a line asks for if that is more than the `rows` its label names: "Next row: Repeat Rows 1-4 twice". */
function actionBeyondLabel(body: string, rows: number): Action | null {
  const [own = ''] = requestsIn(body, rows);
  if (!OPENS_WITH_ROWS.test(own)) return rows === 1 && OUTLASTS_ROW.test(own) ? OPEN_WORK : null;
  const action = readAction(body);
  if (action?.kind === 'work') return action.unit && action.length > rows ? action : null;
  if (action?.kind !== 'repeat') return null;
  if (action.times === 'open') return action;
  const { rows: repeated, times } = action;
  const length =
    repeated.by === 'number' ? rowsIn(repeated.ranges) : repeated.by === 'position' ? repeated.count : 1;
  return length > rows || (rows === 1 && times.count > 1 && times.sense === 'more') ? action : null;
}

const MAY_ASK_FOR_ROWS = expression(`${ROW_WORD}\\b|measures`);

/** The action takes the place of the label's rows if it `replaces` them, and otherwise follows them. */
export function readRowBody(body: string, rows: number): { action: Action; replaces: boolean } | null {
  if (!MAY_ASK_FOR_ROWS.test(body)) return null;
  const work = body.replace(PREPARATION, '');
  const whole = actionBeyondLabel(work, rows);
  const action = whole ?? actionAfterRow(work, rows);
  return action && { action, replaces: whole !== null };
}
