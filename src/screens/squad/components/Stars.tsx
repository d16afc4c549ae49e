import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChoiceChips,
  AppIcon,
  layout,
  Touchable,
  AppText,
  type IconName,
} from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { palette } from '../../../theme';
import { SCALE, STATUSES, type PlayerDetails } from '../../../types';
import { counted } from '../../../utils';

const starAt = (star: number, rating: number): IconName =>
  star <= rating ? 'star' : 'star-outline';

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <AppIcon name={SCALE.map((star) => starAt(star, rating))} size={15} colour={palette.star} />
  );
}

interface StarPickerProps {
  rating: number;
  onChange(rating: number): void;
}

export function StarPicker({ rating, onChange }: StarPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          label={counted(star, 'star')}
          chosen={star === rating}
          onPress={() => onChange(star)}
        >
          <AppIcon name={starAt(star, rating)} size={38} colour={palette.star} />
        </Touchable>
      ))}
    </View>
  );
}

export type Standing = Pick<PlayerDetails, 'status' | 'rating'>;

interface StandingFieldsProps extends Standing {
  showsRating?: boolean;
  onChange(change: Partial<Standing>): void;
}

/** Status and rating, each one tap away. */
export function StandingFields({
  status,
  rating,
  showsRating = true,
  onChange,
}: StandingFieldsProps): ReactElement {
  return (
    <View style={layout.stack}>
      <ChoiceChips
        label="Status"
        choices={STATUSES.map((one) => [one, STATUS_TAGS[one].words] as const)}
        value={status}
        onChoose={(chosen) => onChange({ status: chosen })}
      />
      {showsRating && (
        <View>
          <AppText kind="label">Rating</AppText>
          <StarPicker rating={rating} onChange={(chosen) => onChange({ rating: chosen })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
