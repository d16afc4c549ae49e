import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, BottomSheet, ChoiceRow, MenuRow, Surface } from '../../../components/common';
import {
  fieldOf,
  FIELDS,
  holdsRatings,
  withColumnUsed,
  type Column,
  type ColumnMapping,
  type Field,
} from '../../../formats';
import { useShowsRatings } from '../../../hooks';
import { counted, dotted } from '../../../utils';

/** A club's export has dozens of columns. Past this many, the unused ones fold away. */
const MOST_SHOWN = 4;

/** A name column is the first name only while another column holds the surname. */
function spellField(field: Field | null, mapping: ColumnMapping): string {
  if (field === null) return 'Not imported';
  return {
    name: mapping.surname === null ? 'Name' : 'First name',
    surname: 'Surname',
    irishName: mapping.irishSurname === null ? 'Irish name' : 'Irish first name',
    irishSurname: 'Irish surname',
    number: 'Squad number',
    position: 'Position',
    rating: 'Rating',
  }[field];
}

const titleOf = ({ heading, index }: Column): string =>
  heading ? `"${heading.slice(0, 40)}"` : `Column ${index + 1}`;

interface ColumnMapperProps {
  columns: Column[];
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnMapper({ columns, mapping, onChange }: ColumnMapperProps): ReactElement {
  const showsRatings = useShowsRatings();
  const [choosing, setChoosing] = useState<Column | null>(null);
  const [showsAll, setShowsAll] = useState(columns.length <= MOST_SHOWN || mapping.name === null);
  const shown = columns.filter(({ index }) => showsAll || fieldOf(mapping, index) !== null);

  function assign(column: Column, field: Field | null): void {
    onChange(withColumnUsed(mapping, column.index, field));
    setChoosing(null);
  }

  return (
    <Surface heading="Columns">
      <AppText kind="detail">Tap a column to change what it is used for.</AppText>
      <View>
        {shown.map((column) => {
          const field = fieldOf(mapping, column.index);
          const isHidden = !showsRatings && field !== 'number' && holdsRatings(column);
          const sample = isHidden ? [] : column.values.slice(0, 2).map((one) => one.slice(0, 40));
          return (
            <MenuRow
              key={column.index}
              icon={field ? 'check-circle' : 'minus-circle-outline'}
              title={spellField(field, mapping)}
              detail={`${titleOf(column)}${isHidden ? '' : ':'} ${dotted(...sample)}`.trim()}
              onPress={() => setChoosing(column)}
            />
          );
        })}
        {shown.length < columns.length && (
          <MenuRow
            icon="chevron-down"
            title={`${counted(columns.length - shown.length, 'column')} not imported`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      {choosing && (
        <BottomSheet title={`Use ${titleOf(choosing)} as`} onClose={() => setChoosing(null)}>
          {[...FIELDS, null]
            .filter((field) => field !== 'rating' || holdsRatings(choosing))
            .map((field) => (
              <ChoiceRow
                key={field}
                title={spellField(field, mapping)}
                chosen={field === fieldOf(mapping, choosing.index)}
                onPress={() => assign(choosing, field)}
              />
            ))}
        </BottomSheet>
      )}
    </Surface>
  );
}
