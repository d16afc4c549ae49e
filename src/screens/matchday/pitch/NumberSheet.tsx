import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { ActionButton, BottomSheet, layout, TextField } from '../../../components/common';
import { closeSheet } from './teamGestures';

interface NumberSheetProps<Value> {
  title: string;
  label: string;
  value: number | null | undefined;
  /** It is given undefined for a blank field. */
  schema: v.GenericSchema<unknown, Value>;
  onSave(value: Value): void;
  /** Above the field. */
  children: ReactNode;
}

/** A sheet that asks for one number. */
export function NumberSheet<Value>({
  title,
  label,
  value,
  schema,
  onSave,
  children,
}: NumberSheetProps<Value>): ReactElement {
  const [text, setText] = useState(String(value ?? ''));
  const [error, setError] = useState<string>();

  function save(): void {
    const result = v.safeParse(schema, text.trim() === '' ? undefined : Number(text));
    if (result.success) onSave(result.output);
    else setError(result.issues[0].message);
  }

  return (
    <BottomSheet
      title={title}
      onClose={closeSheet}
      pinned={<ActionButton label="Save" onPress={save} />}
    >
      <View style={layout.stack}>
        {children}
        <TextField
          label={label}
          value={text}
          error={error}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={save}
        />
      </View>
    </BottomSheet>
  );
}
