import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, ChoiceRow, MenuRow, Surface, AppText } from '../../../components/common';
import type { Column, ColumnMapping } from '../../../formats';
import { dotted } from '../../../utils';

type Field = keyof ColumnMapping;

const FIELD_NAMES: Record<Field, string> = {
  name: 'Name or first name',
  surname: 'Surname',
  irishName: 'Irish name or first name',
  irishSurname: 'Irish surname',
  number: 'Squad number',
  position: 'Position',
};
const FIELDS = Object.keys(FIELD_NAMES) as Field[];
const UNUSED = 'Not imported';

const titleOf = ({ heading, index }: Column): string => heading || `Column ${index + 1}`;

interface ColumnMapperProps {
  columns: Column[];
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnMapper({ columns, mapping, onChange }: ColumnMapperProps): ReactElement {
  const [choosing, setChoosing] = useState<Column | null>(null);
  const fieldOf = (column: Column): Field | null =>
    FIELDS.find((field) => mapping[field] === column.index) ?? null;

  function assign(column: Column, field: Field | null): void {
    const next = { ...mapping };
    for (const one of FIELDS) if (next[one] === column.index) next[one] = null;
    if (field) next[field] = column.index;
    onChange(next);
    setChoosing(null);
  }

  return (
    <Surface heading="Columns">
      <AppText kind="detail">Tap a column to change what it is used for.</AppText>
      <View>
        {columns.map((column) => {
          const field = fieldOf(column);
          return (
            <MenuRow
              key={column.index}
              icon={field ? 'check-circle' : 'minus-circle-outline'}
              title={`${titleOf(column)}: ${field ? FIELD_NAMES[field] : UNUSED}`}
              detail={dotted(...column.values.slice(0, 2).map((value) => value.slice(0, 40)))}
              onPress={() => setChoosing(column)}
            />
          );
        })}
      </View>
      {choosing && (
        <BottomSheet title={`Use ${titleOf(choosing)} as`} onClose={() => setChoosing(null)}>
          {[...FIELDS, null].map((field) => (
            <ChoiceRow
              key={field}
              title={field ? FIELD_NAMES[field] : UNUSED}
              chosen={field === fieldOf(choosing)}
              onPress={() => assign(choosing, field)}
            />
          ))}
        </BottomSheet>
      )}
    </Surface>
  );
}
