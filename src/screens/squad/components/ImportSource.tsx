import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  layout,
  MenuRow,
  Notice,
  Page,
  Surface,
  TextField,
} from '../../../components/common';
import { EXAMPLE_PANEL, readPanel, refuseLargePanel } from '../../../formats';
import { useAppStore, useAsyncTask } from '../../../hooks';
import { panelOf } from '../../../rules';
import { files } from '../../../services';
import { palette, radii, space } from '../../../theme';
import { counted, dotted } from '../../../utils';
import type { ImportOrigin } from './ImportPreview';

const FROM_FILE = "Couldn't read this file";
const FROM_LIST = "Couldn't read this list";

interface ImportSourceProps {
  pasted: string;
  onPaste(text: string): void;
  onRead(origin: ImportOrigin): void;
}

/** The first step of an import: a pasted list, a file, or the other team. */
export function ImportSource({ pasted, onPaste, onRead }: ImportSourceProps): ReactElement {
  const task = useAsyncTask();
  const other = useAppStore(({ teams, openTeamId }) =>
    teams.find(({ team }) => team.id !== openTeamId),
  );
  const otherCount = other ? panelOf(other.players).length : 0;
  const hasList = pasted.trim() !== '';

  const pick = (): void =>
    task.run(FROM_FILE, () =>
      files.pick(async (file) => {
        refuseLargePanel(file.size);
        onRead({ panel: readPanel(await file.bytes()) });
      }),
    );

  const readPasted = (): void =>
    // The byte order mark says that this is UTF-8, which one fada in a short list may not.
    task.run(FROM_LIST, async () =>
      onRead({ panel: readPanel(new TextEncoder().encode(`\uFEFF${pasted}`)) }),
    );

  const chooseFile = (
    <ActionButton
      kind={hasList ? 'outlined' : 'filled'}
      label="Choose a file"
      icon="file-upload-outline"
      busy={task.running === FROM_FILE}
      onPress={pick}
    />
  );

  return (
    <Page
      title="Import"
      pinned={
        <>
          {task.fault && <Notice tone="bad" {...task.fault} />}
          {hasList ? (
            <ActionButton
              label="Preview the list"
              busy={task.running === FROM_LIST}
              onPress={readPasted}
            />
          ) : (
            chooseFile
          )}
        </>
      }
    >
      {/* First on the page, where no keyboard reaches. */}
      <Surface>
        <TextField
          label="Paste a list of names"
          placeholder="From a group chat, a note or an email"
          multiline
          value={pasted}
          onChangeText={onPaste}
        />
      </Surface>
      <Surface heading="Or use a spreadsheet">
        <AppText>
          Choose a .csv or .xlsx file of up to 500 rows. Only names are needed, and you check it
          before anyone is added.
        </AppText>
        <View style={[layout.tight, styles.example]}>
          {EXAMPLE_PANEL.map((line, at) => (
            <AppText key={line} kind={at === 0 ? 'label' : 'detail'}>
              {line}
            </AppText>
          ))}
        </View>
        {hasList && chooseFile}
      </Surface>
      {other && otherCount > 0 && (
        <Surface>
          <MenuRow
            icon="account-multiple-plus-outline"
            title="From my other team"
            detail={dotted(other.team.name, counted(otherCount, 'player'))}
            onPress={() => onRead({ team: other })}
          />
        </Surface>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  example: { padding: space.m, borderRadius: radii.card, backgroundColor: palette.field },
});
