import { useState, type ReactElement } from 'react';
import { ActionButton, ChoiceChips, Notice, Page, WrapRow } from '../../components/common';
import { LANGUAGE_CHOICES } from '../../components/game';
import { teamSheet, teamSheetHtml } from '../../formats';
import { useAsyncTask, usePlayers, useRecord, useTeam } from '../../hooks';
import { nameTeam } from '../../rules';
import { printing } from '../../services';
import { appStore } from '../../store';
import type { ScreenProps } from '../../types';
import { fileName } from '../../utils';
import { JerseysNotice, MissingIrishNames, SheetWarnings } from './components/SheetNotices';
import { SheetPreview } from './components/SheetPreview';

const PRINT = "Couldn't print";
const SAVE = "Couldn't make the PDF";

export function TeamSheetScreen({ route }: ScreenProps<'TeamSheet'>): ReactElement | null {
  const team = useTeam((document) => document.team);
  const match = useRecord('matches', route.params.matchId);
  const players = usePlayers();
  const [language, setLanguage] = useState(team.defaultNameLang);
  const task = useAsyncTask();
  if (!match) return null;

  const sheet = teamSheet(team, match, players, language);
  const named = nameTeam(match, players, team.numbering);

  const send = (failure: string, how: 'print' | 'savePdf'): void =>
    task.run(failure, async () => {
      const name = fileName(['Team sheet', team.name, 'v', match.opponent, match.date], 'pdf');
      if (await printing[how](teamSheetHtml(sheet), name)) appStore.fixJerseys(match.id);
    });

  return (
    <Page
      title="Team sheet"
      pinned={
        <>
          {task.fault && <Notice tone="bad" {...task.fault} />}
          <WrapRow>
            <ActionButton
              grows
              kind="outlined"
              label="Save PDF"
              icon="file-pdf-box"
              busy={task.running === SAVE}
              onPress={() => send(SAVE, 'savePdf')}
            />
            <ActionButton
              grows
              label="Print"
              icon="printer-outline"
              busy={task.running === PRINT}
              onPress={() => send(PRINT, 'print')}
            />
          </WrapRow>
        </>
      }
    >
      <ChoiceChips
        label="Name language"
        choices={LANGUAGE_CHOICES}
        value={language}
        onChoose={setLanguage}
      />
      <SheetWarnings named={named} />
      {language !== 'en' && <MissingIrishNames named={named} />}
      <JerseysNotice match={match} />
      <SheetPreview sheet={sheet} />
    </Page>
  );
}
