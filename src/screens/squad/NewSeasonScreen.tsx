import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  DayField,
  layout,
  Notice,
  Page,
  Surface,
} from '../../components/common';
import { BackUpAction } from '../../components/game';
import { useNotify } from '../../contexts';
import { useConfirmDiscard, usePanel, useTeam, useToday } from '../../hooks';
import { appStore } from '../../store';
import { space } from '../../theme';
import type { ScreenProps } from '../../types';
import { counted, spellDay } from '../../utils';
import { PlayerTickList } from './components/PlayerTickList';
import { teamsChanged } from './useLeaving';

export function NewSeasonScreen({ navigation }: ScreenProps<'NewSeason'>): ReactElement {
  const notify = useNotify();
  const today = useToday();
  const panel = usePanel();
  const lastStart = useTeam(({ team }) => team.seasonStarts?.at(-1));
  const [picked, setPicked] = useState<string | null>(null);
  const [leavers, setLeavers] = useState<string[]>([]);
  const isDone = useRef(false);
  useConfirmDiscard(leavers.length > 0, isDone);
  const day = picked ?? today;
  const isTooEarly = lastStart !== undefined && day <= lastStart;

  function finish(headline: string, detail: string | undefined): void {
    isDone.current = true;
    notify({ headline, detail, offersUndo: true });
    navigation.goBack();
  }

  function start(): void {
    const edit = !isDone.current && appStore.startSeason(day, leavers);
    if (!edit) return;
    const left = `${counted(leavers.length, 'player')} left the panel. ${teamsChanged(edit) ?? ''}`;
    finish(`New season from ${spellDay(day)}`, leavers.length > 0 ? left.trim() : undefined);
  }

  function takeBack(): void {
    if (isDone.current || !appStore.takeBackSeason()) return;
    finish(
      'New season taken back',
      'Anyone who left can be brought back from the foot of the squad list.',
    );
  }

  return (
    <Page
      title="New season"
      scrolls={false}
      pinned={<ActionButton label="Start new season" disabled={isTooEarly} onPress={start} />}
    >
      <PlayerTickList
        players={panel}
        ticked={leavers}
        setTicked={setLeavers}
        header={
          <View style={layout.stack}>
            <Surface>
              <AppText>
                The counts of games and trainings start again. Nothing is deleted, but this is a
                good time for a backup.
              </AppText>
              <BackUpAction kind="outlined" />
              <DayField label="First day" day={day} onPick={setPicked} />
              {lastStart !== undefined && (
                <Notice
                  tone={isTooEarly ? 'caution' : 'plain'}
                  headline={`The latest season ${lastStart > today ? 'starts' : 'started'} on ${spellDay(lastStart)}`}
                  detail={isTooEarly ? 'Choose a later day, or take that one back.' : undefined}
                >
                  <ActionButton compact kind="outlined" label="Take it back" onPress={takeBack} />
                </Notice>
              )}
            </Surface>
            {panel.length > 0 && (
              <View style={styles.question}>
                <AppText kind="strong" role="heading">
                  Who has left the panel?
                </AppText>
                <AppText kind="detail">They stay in past teams, and can be brought back.</AppText>
              </View>
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ question: { paddingVertical: space.xs } });
