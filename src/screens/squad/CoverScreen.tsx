import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AfterOpening,
  WrapRow,
  layout,
  Page,
  Surface,
  Tag,
  AppText,
} from '../../components/common';
import { usePlayers } from '../../hooks';
import {
  coverFor,
  LINE_NAMES,
  POSITION_FACTS,
  positionOf,
  positionsIn,
  type Line,
} from '../../rules';
import type { Tone } from '../../theme';
import { SLOTS, type Position } from '../../types';

function strength(position: Position, available: number): { words: string; tone: Tone } {
  const needed = SLOTS.filter((slot) => positionOf(slot) === position).length;
  if (available < needed) return { words: available === 0 ? 'Nobody' : 'One short', tone: 'bad' };
  if (available === needed)
    return { words: position === 'GK' ? 'No second keeper' : 'No cover', tone: 'caution' };
  return { words: `${available} available`, tone: 'good' };
}

function LineCover({ line }: { line: Line }): ReactElement {
  const players = usePlayers();
  return (
    <Surface heading={LINE_NAMES[line]}>
      {positionsIn(line).map((position) => {
        const cover = coverFor(players, position);
        return (
          <View key={position} accessible style={layout.tight}>
            <WrapRow style={styles.heading}>
              <AppText kind="label">{POSITION_FACTS[position].en}</AppText>
              <Tag {...strength(position, cover.length)} />
            </WrapRow>
            {cover.length > 0 && (
              <AppText kind="detail">{cover.map(({ nameEn }) => nameEn).join(', ')}</AppText>
            )}
          </View>
        );
      })}
    </Surface>
  );
}

export function CoverScreen(): ReactElement {
  return (
    <Page title="Cover">
      <AppText kind="detail">Who is available for each position.</AppText>
      <LineCover line="keepers" />
      <LineCover line="backs" />
      <AfterOpening>
        <LineCover line="midfield" />
        <LineCover line="forwards" />
      </AfterOpening>
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
