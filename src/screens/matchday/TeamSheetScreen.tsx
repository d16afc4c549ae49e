import { useState, type ReactElement } from 'react';
import { ActionButton, ChoiceChips, WrapRow, Notice, Page } from '../../components/common';
import { LANGUAGE_CHOICES } from '../../components/game';
import { sheetWarnings, teamSheet, teamSheetHtml } from '../../formats';
import { usePlayers, useRecord, useAsyncTask, useTeam } from '../../hooks';
import { printing } from '../../services';
import type { ScreenProps } from '../../types';
import { fileName } from '../../utils';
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
  const warnings = sheetWarnings(team, match, players, language);
  const name = fileName(['Team sheet', team.name, 'v', match.opponent, match.date], 'pdf');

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
              onPress={() => task.run(SAVE, () => printing.savePdf(teamSheetHtml(sheet), name))}
            />
            <ActionButton
              grows
              label="Print"
              icon="printer-outline"
              busy={task.running === PRINT}
              onPress={() => task.run(PRINT, () => printing.print(teamSheetHtml(sheet), name))}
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
      {warnings.length > 0 && (
        <Notice tone="caution" headline="Before you print" detail={warnings.join('\n')} />
      )}
      <SheetPreview sheet={sheet} />
    </Page>
  );
}
