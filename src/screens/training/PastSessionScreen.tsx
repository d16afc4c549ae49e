import type { ReactElement } from 'react';
import { AppList, AppText, Page, Tool, Toolbar } from '../../components/common';
import { useNotify } from '../../contexts';
import { usePlayers, useRecord, useTeam, useToday } from '../../hooks';
import { byName, isSplit, nameOf, sessionOn } from '../../rules';
import { appStore } from '../../store';
import type { ScreenProps } from '../../types';
import { spellDay, withIds } from '../../utils';
import { SidesList } from './components/SidesList';

/** A record that is only read. It has no verdict or totals, which would follow today's ratings. */
export function PastSessionScreen({
  route,
  navigation,
}: ScreenProps<'PastSession'>): ReactElement | null {
  const { sessionId } = route.params;
  const session = useRecord('sessions', sessionId);
  const players = usePlayers();
  const day = useToday();
  const notify = useNotify();
  const isTonightSplit = useTeam(({ sessions }) =>
    isSplit(sessionOn(sessions, day) ?? { sides: [] }),
  );
  if (!session) return null;
  const date = spellDay(session.date);

  function showOnTab(id: string | null): void {
    appStore.openSession(id);
    navigation.popTo('TeamHub');
  }

  function copyTicks(): void {
    showOnTab(null);
    const offersUndo = appStore.copyTicks({ id: null, day }, sessionId);
    notify({ headline: `Ticked as on ${date}`, offersUndo });
  }

  const share = {
    label: 'Share',
    icon: 'share-variant',
    onPress: () => navigation.navigate('SidesImage', { sessionId }),
  } as const;

  return (
    <Page
      title="Past session"
      subtitle={date}
      actions={isSplit(session) ? [share] : []}
      scrolls={false}
      pinned={
        <Toolbar>
          <Tool label="Edit" icon="pencil-outline" onPress={() => showOnTab(sessionId)} />
          {!isTonightSplit && (
            <Tool label="Same ticks tonight" icon="content-copy" onPress={copyTicks} />
          )}
          <Tool main label="Back to tonight" icon="whistle" onPress={() => showOnTab(null)} />
        </Toolbar>
      }
    >
      {isSplit(session) ? (
        <SidesList isPast split={session} />
      ) : (
        <AppList
          tabIndex={0}
          data={withIds(players, session.present).sort(byName)}
          renderItem={({ item }) => <AppText>{nameOf(item, players)}</AppText>}
          ListHeaderComponent={
            <AppText kind="strong" role="heading">
              {`${session.present.length} present, not split`}
            </AppText>
          }
        />
      )}
    </Page>
  );
}
