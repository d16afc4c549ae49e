import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconAction, layout, useAnnounce } from '../../../components/common';
import { counted, dateOf, dotted } from '../../../utils';
import type { ShownSeason } from '../useSeason';

const spell = (date: Date): string => format(date, 'd MMM yyyy');

function titleOf({ season: { from, until }, isCurrent }: ShownSeason): string {
  if (isCurrent || !until) return 'This season';
  const lastDay = spell(subDays(dateOf(until), 1));
  return from ? `${spell(dateOf(from))} to ${lastDay}` : `Up to ${lastDay}`;
}

/** Which season is counted and what it held, with arrows once there is more than one. */
export function SeasonHeading({ shown }: { shown: ShownSeason }): ReactElement {
  const { season, counts, isCurrent, showEarlier, showLater } = shown;
  const title = titleOf(shown);
  useAnnounce(isCurrent ? undefined : title);
  return (
    <View style={styles.heading}>
      <View style={layout.fill}>
        <AppText kind="strong" role="heading">
          {title}
        </AppText>
        {isCurrent && season.from !== null && (
          <AppText kind="detail">{`From ${spell(dateOf(season.from))}`}</AppText>
        )}
        <AppText kind="detail">
          {dotted(
            counted(counts.matches, 'match', 'matches'),
            counted(counts.trainingsHeld, 'training'),
          )}
        </AppText>
      </View>
      {(showEarlier ?? showLater) && (
        <>
          <IconAction
            label="Earlier season"
            icon="chevron-left"
            disabled={!showEarlier}
            onPress={() => showEarlier?.()}
          />
          <IconAction
            label="Later season"
            icon="chevron-right"
            disabled={!showLater}
            onPress={() => showLater?.()}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center' } });
