import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  BottomSheet,
  Chip,
  ChoiceChips,
  ChoiceRow,
  layout,
  SearchField,
  WrapRow,
} from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { usePanel, useShowsRatings } from '../../../hooks';
import { SQUAD_ORDERS, type SquadOrder } from '../../../rules';
import { STATUSES, type Status } from '../../../types';
import { upperFirst, without } from '../../../utils';

export interface SquadView {
  query: string;
  status: Status | null;
  order: SquadOrder;
}

const ORDERS = Object.keys(SQUAD_ORDERS) as SquadOrder[];

interface SquadFinderProps extends SquadView {
  onChange(change: Partial<SquadView>): void;
}

/** The search, the order and the status filter, above the squad. */
export function SquadFinder({ query, status, order, onChange }: SquadFinderProps): ReactElement {
  const panel = usePanel();
  const showsRatings = useShowsRatings();
  const [isSorting, setSorting] = useState(false);
  const withCount = (one: Status): [Status, string] => [
    one,
    `${STATUS_TAGS[one].words} ${panel.filter((player) => player.status === one).length}`,
  ];
  return (
    <View style={layout.tight}>
      <WrapRow>
        <SearchField query={query} onChange={(typed) => onChange({ query: typed })} />
        <Chip label="Sort" icon="sort" onPress={() => setSorting(true)} />
      </WrapRow>
      <ChoiceChips
        bare
        label="Show"
        choices={[[null, `All ${panel.length}`], ...STATUSES.map(withCount)]}
        value={status}
        onChoose={(chosen) => onChange({ status: chosen })}
      />
      {isSorting && (
        <BottomSheet title="Sort by" onClose={() => setSorting(false)}>
          {(showsRatings ? ORDERS : without(ORDERS, 'rating')).map((one) => (
            <ChoiceRow
              key={one}
              title={upperFirst(one)}
              chosen={one === order}
              onPress={() => {
                onChange({ order: one });
                setSorting(false);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}
