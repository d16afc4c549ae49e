import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  layout,
  Notice,
  Page,
  Surface,
  TextField,
  AppText,
} from '../../../components/common';
import { readPanel, refuseLargePanel, type Panel } from '../../../formats';
import { useAsyncTask } from '../../../hooks';
import { files } from '../../../services';
import { radii, palette, space } from '../../../theme';

const EXAMPLE = [
  'Name, Irish name, Number, Position',
  'Aoife Brannock, Aoife Bhreathnach, 1, Goalie',
  'Niamh Corrigan, , 2, Corner back',
];
const FROM_FILE = "Couldn't read this file";
const FROM_LIST = "Couldn't read this list";

interface ImportSourceProps {
  pasted: string;
  onPaste(text: string): void;
  onRead(panel: Panel): void;
}

/** The first step of an import: a file, or a pasted list. */
export function ImportSource({ pasted, onPaste, onRead }: ImportSourceProps): ReactElement {
  const task = useAsyncTask();

  const pick = (): void =>
    task.run(FROM_FILE, () =>
      files.pick(async (file) => {
        refuseLargePanel(file.size);
        onRead(readPanel(await file.bytes()));
      }),
    );

  const readPasted = (): void =>
    task.run(FROM_LIST, async () => onRead(readPanel(new TextEncoder().encode(pasted))));

  return (
    <Page
      title="Import"
      pinned={
        <>
          {task.fault && <Notice tone="bad" {...task.fault} />}
          <ActionButton
            label="Choose a file"
            icon="file-upload-outline"
            busy={task.running === FROM_FILE}
            onPress={pick}
          />
        </>
      }
    >
      <Surface heading="From a spreadsheet">
        <AppText>
          Choose a .csv or .xlsx file of up to 500 rows. Only names are needed, and you check it
          before anyone is added.
        </AppText>
        <View style={[layout.tight, styles.example]}>
          {EXAMPLE.map((line, at) => (
            <AppText key={line} kind={at === 0 ? 'label' : 'detail'}>
              {line}
            </AppText>
          ))}
        </View>
      </Surface>
      <Surface>
        <TextField
          label="Or paste a list of names"
          placeholder="One player on each line"
          multiline
          value={pasted}
          onChangeText={onPaste}
        />
        <ActionButton
          kind="outlined"
          label="Preview the list"
          disabled={pasted.trim() === ''}
          busy={task.running === FROM_LIST}
          onPress={readPasted}
        />
      </Surface>
    </Page>
  );
}

const styles = StyleSheet.create({
  example: { padding: space.m, borderRadius: radii.card, backgroundColor: palette.field },
});
