import { PatternMissing } from '../../../reader/PatternMissing';
import { useField } from '../context';

export function ReadTab() {
  return <PatternMissing patternId={useField('patternId')} />;
}
