import type { ReactElement } from 'react';
import * as v from 'valibot';
import { ActionButton, ChoiceChips, Page, Surface, TextField } from '../../components/common';
import { CODE_NAMES } from '../../components/game';
import { ClubColoursProvider } from '../../contexts';
import { useForm, useAppStore } from '../../hooks';
import { appStore, BLANK_TEAM, findTeam } from '../../store';
import { CODES, teamDetailsSchema, type ScreenProps, type TeamDetails } from '../../types';
import { nameKey, tidy } from '../../utils';
import { ColourField } from './components/ColourField';
import { CrestField } from './components/CrestField';
import { OfficerFields } from './components/OfficerFields';

const asHex = (typed: string): string => tidy(typed).toUpperCase().replace(/^#?/, '#');

const tidied = (draft: TeamDetails): TeamDetails => ({
  ...draft,
  name: tidy(draft.name),
  clubName: tidy(draft.clubName),
  primaryColour: asHex(draft.primaryColour),
  secondaryColour: asHex(draft.secondaryColour),
  officers: draft.officers.map(({ role, name }) => ({ role: tidy(role), name: tidy(name) })),
});

const schemaBeside = (takenNames: string[]): v.GenericSchema<unknown, TeamDetails> =>
  v.object({
    ...teamDetailsSchema.entries,
    name: v.pipe(
      teamDetailsSchema.entries.name,
      v.check((name) => !takenNames.includes(nameKey(name)), 'Your other team has that name'),
    ),
  });

export function TeamSetupScreen({ navigation, route }: ScreenProps<'TeamSetup'>): ReactElement {
  const team = useAppStore((state) => findTeam(state, route.params.teamId)?.team);
  const teams = useAppStore((state) => state.teams);
  const takenNames = teams
    .map((other) => nameKey(other.team.name))
    .filter((name) => name !== nameKey(team?.name ?? ''));
  const form = useForm<TeamDetails, TeamDetails>(
    team ?? BLANK_TEAM,
    schemaBeside(takenNames),
    tidied,
  );
  const { draft } = form;

  const worn = (key: 'primaryColour' | 'secondaryColour'): string =>
    v.is(teamDetailsSchema.entries[key], asHex(draft[key]))
      ? asHex(draft[key])
      : (team ?? BLANK_TEAM)[key];
  const colours = {
    primaryColour: worn('primaryColour'),
    secondaryColour: worn('secondaryColour'),
  };

  function save(): void {
    const isSaved = form.submit((details, changed) =>
      team ? appStore.editTeam(team.id, changed) : appStore.createTeam(details),
    );
    if (!isSaved) return;
    if (team) appStore.openTeam(team.id);
    form.leave(() => navigation.popTo('TeamHub'));
  }

  return (
    <ClubColoursProvider colours={colours}>
      <Page
        title={team ? 'Edit team' : 'New team'}
        pinned={<ActionButton label="Save team" onPress={save} />}
      >
        <Surface>
          <TextField label="Team name" {...form.field('name')} />
          <ChoiceChips
            label="Code"
            choices={CODES.map((code) => [code, CODE_NAMES[code]] as const)}
            value={draft.code}
            onChoose={(code) => form.set({ code })}
          />
          <TextField label="Club name" {...form.field('clubName')} />
        </Surface>
        <Surface heading="Crest and colours">
          <CrestField
            colours={colours}
            crestUri={draft.crestUri}
            onChange={(crestUri) => form.set({ crestUri })}
          />
          <ColourField label="Primary colour" {...form.field('primaryColour')} />
          <ColourField label="Secondary colour" {...form.field('secondaryColour')} />
          <ChoiceChips
            label="Jersey numbers"
            choices={
              [
                ['position', 'By position'],
                ['squad', 'By squad number'],
              ] as const
            }
            value={draft.numbering}
            onChoose={(numbering) => form.set({ numbering })}
          />
        </Surface>
        <OfficerFields
          officers={draft.officers}
          stateOf={form.stateOf}
          onChange={(officers) => form.set({ officers })}
        />
      </Page>
    </ClubColoursProvider>
  );
}
