import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, WrapRow, AppText } from '../../../components/common';
import { useTeam } from '../../../hooks';
import {
  bestFitOffer,
  isAvailable,
  lastTeamNamed,
  numberProblems,
  slotName,
  slotOf,
  startersOf,
  threeUpTicks,
  usualPlace,
} from '../../../rules';
import { appStore } from '../../../store';
import { palette, metrics, space } from '../../../theme';
import { SLOTS, type Match, type Player } from '../../../types';
import { counted } from '../../../utils';
import { useOpenPitch } from '../OpenPitch';

interface Prompt {
  lead: string;
  detail?: string;
  cautions?: string[];
  action?: { label: string; onPress(): void };
}

function aboutPlayer(match: Match, player: Player): Prompt {
  const slot = slotOf(match, player.id);
  const usual = usualPlace(player, slot);
  if (slot && match.guessed.includes(slot))
    return { lead: `${player.nameEn} is a guess`, detail: `${usual}. Tap again to accept.` };
  return isAvailable(player)
    ? { lead: player.nameEn, detail: `${usual}. Tap a place.` }
    : { lead: `${player.nameEn} is ${player.status}`, detail: `${usual}.` };
}

/** One line on what is selected or was just done, and the one next step worth offering. */
export function PitchPrompt({ onThreeUp }: { onThreeUp(): void }): ReactElement {
  const { match, players, named, taps } = useOpenPitch();
  const ticks = threeUpTicks(match).length;
  const starters = startersOf(match).length;
  const last = useTeam(({ matches }) =>
    starters === 0 ? lastTeamNamed(matches, match.date) : undefined,
  );

  function atRest(): Prompt {
    const available = players.filter(isAvailable).length;
    const isShort = starters < SLOTS.length && available < SLOTS.length;
    const cautions = [
      ...(isShort ? [`Only ${available} available, ${SLOTS.length - available} short of 15.`] : []),
      ...numberProblems(named),
    ];
    const hint =
      starters === 0 ? 'Tap Auto-fill, or tap a position.' : 'Tap a player, then where they go.';
    const prompt = { lead: taps.note ?? hint, cautions };
    const offer = bestFitOffer(match, players);
    if (offer) {
      const gain =
        offer.fewerGuesses > 0
          ? counted(offer.fewerGuesses, 'fewer guess', 'fewer guesses')
          : 'higher rated';
      return {
        ...prompt,
        action: {
          label: `Best fit: ${gain}`,
          onPress: () => taps.finish(appStore.takeBestFit(match.id) ? 'Best fit applied' : null),
        },
      };
    }
    if (ticks > 0 && ticks < 3) {
      return {
        ...prompt,
        detail: `Three up needs ${ticks === 2 ? 'a third player' : 'two more'}.`,
        action: { label: 'Choose', onPress: onThreeUp },
      };
    }
    if (last) {
      const copy = (): void =>
        taps.finish(
          appStore.copyTeam(match.id, last) ? `Team from the match against ${last.opponent}` : null,
        );
      return { ...prompt, action: { label: 'Use last team', onPress: copy } };
    }
    return prompt;
  }

  const {
    lead,
    detail,
    cautions = [],
    action,
  }: Prompt = taps.player
    ? aboutPlayer(match, taps.player)
    : taps.slot
      ? { lead: `${slotName(taps.slot)} is empty`, detail: 'Tap who should play there.' }
      : atRest();

  return (
    <WrapRow style={styles.prompt}>
      <View role="status" style={styles.words}>
        <AppText kind="label">{lead}</AppText>
        {detail !== undefined && <AppText kind="detail">{detail}</AppText>}
        {cautions.map((caution) => (
          <AppText key={caution} kind="label" colour={palette.bad}>
            {caution}
          </AppText>
        ))}
      </View>
      {action && <ActionButton compact kind="outlined" {...action} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: metrics.target, alignContent: 'center', paddingLeft: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
