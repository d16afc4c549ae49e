/** The column, from 0, that holds each field. `name` is the whole name or its first half. */
export interface ColumnMapping {
  name: number | null;
  surname: number | null;
  irishName: number | null;
  irishSurname: number | null;
  number: number | null;
  position: number | null;
  /** Second and later choices. */
  morePositions?: number[];
  rating?: number | null;
}

export type Field = Exclude<keyof ColumnMapping, 'morePositions'>;

export const FIELDS: Field[] = [
  'name',
  'surname',
  'irishName',
  'irishSurname',
  'number',
  'position',
  'rating',
];

export const UNMAPPED: ColumnMapping = {
  name: null,
  surname: null,
  irishName: null,
  irishSurname: null,
  number: null,
  position: null,
};

export const positionColumns = ({ position, morePositions = [] }: ColumnMapping): number[] =>
  position === null ? morePositions : [position, ...morePositions];

export const fieldOf = (mapping: ColumnMapping, column: number): Field | null =>
  positionColumns(mapping).includes(column)
    ? 'position'
    : (FIELDS.find((field) => mapping[field] === column) ?? null);

/** Gives a column to a field, or to none. Positions may have several columns, and the rest one. */
export function withColumnUsed(
  mapping: ColumnMapping,
  column: number,
  field: Field | null,
): ColumnMapping {
  const next = { ...mapping };
  const was = fieldOf(mapping, column);
  if (was) next[was] = null;
  if (field) next[field] = column;
  const others = positionColumns(mapping).filter((one) => one !== column);
  const [position = null, ...morePositions] =
    field === 'position' ? [...others, column].sort((one, other) => one - other) : others;
  return { ...next, position, morePositions };
}
