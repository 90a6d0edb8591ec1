import { parseWholeNumber } from '@yarn-shop/core/project/limits';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Notice } from '../../../components/States';
import { useSheets } from '../../../reader/sheets';
import { messageOf } from '../../../stores/toast';

type Parsed<Value> = { value?: Value; problem?: string };

/** A typed field. Its problem shows once a save has been tried. */
function useTyped<Value>(initial: string, parse: (typed: string) => Parsed<Value>) {
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const { value, problem } = parse(typed);
  return {
    /** Only to be used once `check` has passed. */
    value: value as Value,
    check() {
      setTried(true);
      return problem === undefined;
    },
    props: { value: typed, onChangeText: setTyped, error: tried ? problem : undefined },
  };
}

export const useWords = (initial: string, problemWith: (text: string) => string | undefined) =>
  useTyped(initial, (value) => ({ value, problem: problemWith(value) }));

export const useWhole = (initial: number, min: number, max?: number) =>
  useTyped(String(initial), (typed) => parseWholeNumber(typed, min, max));

/** A number of 1 or more that may be left empty. */
export const useOptionalWhole = (initial: number | null) =>
  useTyped<number | null>(String(initial ?? ''), (typed) =>
    typed.trim() ? parseWholeNumber(typed, 1) : { value: null },
  );

export const NUMBER_PAD = { inputMode: 'numeric', selectTextOnFocus: true, returnKeyType: 'done' } as const;

type Props = {
  title: string;
  fields: { check(): boolean }[];
  onSave: () => void;
  /** Shown under Save. */
  extra?: ReactNode;
  children: (save: () => void) => ReactNode;
};

/** A sheet that closes once its fields are valid and saved. A refusal stays in it, with what was typed. */
export function FormSheet({ title, fields, onSave, extra, children }: Props) {
  const { close } = useSheets();
  const [refusal, setRefusal] = useState('');
  const save = () => {
    if (fields.map((field) => field.check()).includes(false)) return;
    try {
      onSave();
      close();
    } catch (error) {
      setRefusal(messageOf(error));
    }
  };
  const footer = (
    <>
      {!!refusal && <Notice tone="error" message={refusal} />}
      <Button label="Save" testID="sheet-save" onPress={save} />
      {extra}
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children(save)}
    </Sheet>
  );
}
