import type { ReactElement } from 'react';
import { ChoiceChips } from '../../../components/common';
import { FULL_SIDE, SMALLEST_SIDE } from '../../../types';

const SIZES = Array.from({ length: FULL_SIDE - SMALLEST_SIDE + 1 }, (_, at) => {
  const size = SMALLEST_SIDE + at;
  return [size, String(size)] as const;
});

export function SizeChips(chips: { value: number; onChoose(size: number): void }): ReactElement {
  return <ChoiceChips label="Players a side" choices={SIZES} {...chips} />;
}
