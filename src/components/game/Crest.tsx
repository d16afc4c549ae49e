import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';
import type { ClubColours, Team } from '../../types';

interface CrestProps {
  team: ClubColours & Pick<Team, 'crestUri'>;
  size: number;
  /** Called once the picture has been drawn, or has failed to load. */
  onSettled?(): void;
}

const SHIELD = 'M24 3L42 8V24Q42 39 24 46Q6 39 6 24V8Z';
const SHIELD_HALF = 'M24 3L42 8V24Q42 39 24 46Z';

/** The club's crest, or without one a shield in its colours. */
export function Crest({ team, size, onSettled }: CrestProps): ReactElement {
  return team.crestUri ? (
    <Image
      source={{ uri: team.crestUri }}
      accessibilityLabel="Club crest"
      contentFit="contain"
      cachePolicy="none"
      onDisplay={onSettled}
      onError={onSettled}
      style={{ width: size, height: size }}
    />
  ) : (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }}>
      <Path d={SHIELD} fill={team.primaryColour} />
      <Path d={SHIELD_HALF} fill={team.secondaryColour} />
      <Path d={SHIELD} fill="none" stroke={palette.line} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
