import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type RefCallback } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { announce } from '../services';
import { isSameJson } from '../utils';
import { useConfirmDiscard } from './useConfirmDiscard';

type TextKey<Draft> = {
  [Key in keyof Draft]: Draft[Key] extends string ? Key : never;
}[keyof Draft] &
  string;

export interface FieldState {
  error: string | undefined;
  /** Lets the form give this field the keyboard. */
  ref: RefCallback<TextInput>;
}

export interface Form<Draft, Value> {
  draft: Draft;
  set(changes: Partial<Draft>): void;
  /** The error at a dotted path, shown once saving has been tried. */
  stateOf(path: string): FieldState;
  field(key: TextKey<Draft>): FieldState & { value: string; onChangeText(text: string): void };
  /**
   * Hands a valid value to `save`, once for any one draft, and gives what `save` gave, or false.
   * An edit should store only `changed`, since the record may have moved on behind the form.
   */
  submit<Saved>(save: (value: Value, changed: Partial<Value>) => Saved): Saved | false;
  /** True while the draft differs from what the form opened with. */
  isDirty: boolean;
  focus(path: string): void;
  reset(): void;
  /** Leaves the screen without asking about edits. */
  leave(go?: () => void): void;
}

/** The fields of `value` whose input differs from the input that the form opened with. */
function changedFields<Value>(
  value: Value,
  input: Partial<Value>,
  opening: Partial<Value>,
): Partial<Value> {
  const keys = Object.keys({ ...opening, ...input }) as (keyof Value)[];
  return Object.fromEntries(
    keys.filter((key) => !isSameJson(input[key], opening[key])).map((key) => [key, value[key]]),
  ) as Partial<Value>;
}

/** A form checked by the data's own schema, which asks before edits are thrown away. */
export function useForm<Draft extends object, Value>(
  start: Draft,
  schema: v.GenericSchema<unknown, Value>,
  toInput: (draft: Draft) => object,
): Form<Draft, Value> {
  const navigation = useNavigation();
  const [initial] = useState(start);
  const [draft, setDraft] = useState(start);
  const [showsErrors, setShowsErrors] = useState(false);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const saved = useRef<Draft | null>(null);
  const isLeaving = useRef(false);

  const isDirty = !isSameJson(draft, initial);
  useConfirmDiscard(isDirty, isLeaving);

  const check = (): v.SafeParseResult<typeof schema> => v.safeParse(schema, toInput(draft));
  const issues = showsErrors ? (check().issues ?? []) : [];
  const set = (changes: Partial<Draft>): void => setDraft((before) => ({ ...before, ...changes }));
  const stateOf = (path: string): FieldState => ({
    error: issues.find((issue) => v.getDotPath(issue) === path)?.message,
    ref: (input) => void inputs.set(path, input),
  });
  const focus = (path: string): void => inputs.get(path)?.focus();

  return {
    draft,
    set,
    stateOf,
    isDirty,
    focus,
    field: (key) => ({
      ...stateOf(key),
      value: String(draft[key]),
      onChangeText: (text) => set({ [key]: text } as Partial<Draft>),
    }),
    submit(save) {
      if (saved.current === draft || isLeaving.current) return false;
      const result = check();
      if (!result.success) {
        // The field announces its error only when that first appears.
        if (showsErrors) announce(result.issues[0].message);
        setShowsErrors(true);
        focus(v.getDotPath(result.issues[0]) ?? '');
        return false;
      }
      const outcome = save(
        result.output,
        changedFields(result.output, toInput(draft), toInput(initial)),
      );
      if (outcome) saved.current = draft;
      return outcome;
    },
    reset() {
      setDraft(initial);
      setShowsErrors(false);
    },
    leave(go = () => navigation.goBack()) {
      if (isLeaving.current) return;
      isLeaving.current = true;
      go();
    },
  };
}
