import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { useConfirmDiscard } from './useConfirmDiscard';

type TextKey<Draft> = {
  [Key in keyof Draft]: Draft[Key] extends string ? Key : never;
}[keyof Draft] &
  string;

export interface FieldState {
  error: string | undefined;
  summons: number;
}

export interface Form<Draft, Value> {
  draft: Draft;
  set(changes: Partial<Draft>): void;
  /** The error at a dotted path, shown once saving has been tried. */
  stateOf(path: string): FieldState;
  field(key: TextKey<Draft>): FieldState & { value: string; onChangeText(text: string): void };
  /** Hands a valid value to `save`, once for any one draft. Gives what `save` gave, or false. */
  submit<Saved>(save: (value: Value) => Saved): Saved | false;
  reset(): void;
  /** Leaves the screen without asking about edits. */
  leave(go?: () => void): void;
}

/** A form checked by the data's own schema, which asks before edits are thrown away. */
export function useForm<Draft extends object, Value>(
  start: Draft,
  schema: v.GenericSchema<unknown, Value>,
  toInput: (draft: Draft) => unknown,
): Form<Draft, Value> {
  const navigation = useNavigation();
  const [initial] = useState(start);
  const [draft, setDraft] = useState(start);
  const [refused, setRefused] = useState<{ times: number; path: string | null } | null>(null);
  const saved = useRef<Draft | null>(null);
  const isLeaving = useRef(false);

  useConfirmDiscard(JSON.stringify(draft) !== JSON.stringify(initial), isLeaving);

  const check = (): v.SafeParseResult<typeof schema> => v.safeParse(schema, toInput(draft));
  const issues = refused ? (check().issues ?? []) : [];
  const set = (changes: Partial<Draft>): void => setDraft((before) => ({ ...before, ...changes }));
  const stateOf = (path: string): FieldState => ({
    error: issues.find((issue) => v.getDotPath(issue) === path)?.message,
    summons: refused?.path === path ? refused.times : 0,
  });

  return {
    draft,
    set,
    stateOf,
    field: (key) => ({
      ...stateOf(key),
      value: String(draft[key]),
      onChangeText: (text) => set({ [key]: text } as Partial<Draft>),
    }),
    submit(save) {
      if (saved.current === draft || isLeaving.current) return false;
      const result = check();
      if (!result.success) {
        setRefused({ times: (refused?.times ?? 0) + 1, path: v.getDotPath(result.issues[0]) });
        return false;
      }
      const outcome = save(result.output);
      if (outcome) saved.current = draft;
      return outcome;
    },
    reset() {
      setDraft(initial);
      setRefused(null);
    },
    leave(go = () => navigation.goBack()) {
      if (isLeaving.current) return;
      isLeaving.current = true;
      go();
    },
  };
}
