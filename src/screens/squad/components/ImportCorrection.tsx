import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { ActionButton, BottomSheet, layout, TextField } from '../../../components/common';
import type { Correction, PreviewRow } from '../../../formats';
import { MAX_NAME, playerDetailsSchema } from '../../../types';
import { tidy } from '../../../utils';

const namesSchema = v.pick(playerDetailsSchema, ['nameEn', 'nameGa']);

interface ImportCorrectionProps {
  row: PreviewRow;
  /** Null if nothing is to change. */
  onDone(correction: Correction | null): void;
}

export function ImportCorrection({ row, onDone }: ImportCorrectionProps): ReactElement {
  const { player } = row;
  const [nameEn, setNameEn] = useState(player.nameEn);
  const [nameGa, setNameGa] = useState(player.nameGa ?? '');
  const [showsErrors, setShowsErrors] = useState(false);
  const result = v.safeParse(namesSchema, { nameEn: tidy(nameEn), nameGa: tidy(nameGa) || null });
  const errorAt = (path: string): string | undefined =>
    showsErrors ? result.issues?.find((issue) => v.getDotPath(issue) === path)?.message : undefined;
  const save = (): void => (result.success ? onDone(result.output) : setShowsErrors(true));

  // A sheet cannot ask a question, so closing it keeps what was typed.
  const isTyped = nameEn !== player.nameEn || nameGa !== (player.nameGa ?? '');
  const close = (): void => onDone(isTyped && result.success ? result.output : null);

  return (
    <BottomSheet
      title="Correct the name"
      onClose={close}
      pinned={<ActionButton label="Use this name" onPress={save} />}
    >
      <View style={layout.stack}>
        <TextField
          label="Name"
          value={nameEn}
          error={errorAt('nameEn')}
          onChangeText={setNameEn}
          onSubmitEditing={save}
        />
        <TextField
          label="Irish name"
          value={nameGa}
          maxLength={MAX_NAME}
          onChangeText={setNameGa}
          onSubmitEditing={save}
        />
      </View>
    </BottomSheet>
  );
}
