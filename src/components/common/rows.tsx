import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, palette, metrics, space, TONES, type Tone } from '../../theme';
import { spoken } from '../../utils';
import { AppIcon, type IconName } from './AppIcon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from './AppText';

interface RowProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  title: string;
  detail?: string;
}

/** An icon, a title and a line of detail, for a menu. */
export function MenuRow({
  title,
  detail,
  icon,
  ...tap
}: RowProps & Pick<TouchableProps, 'role' | 'chosen'> & { icon: IconName }): ReactElement {
  const { accent } = useClubColours();
  return (
    <Touchable {...tap} label={spoken(title, detail)} style={[layout.row, styles.row]}>
      <AppIcon name={icon} size={26} colour={tap.chosen === false ? palette.outline : accent} />
      <View style={layout.fill}>
        <AppText kind="strong">{title}</AppText>
        {Boolean(detail) && <AppText kind="detail">{detail}</AppText>}
      </View>
    </Touchable>
  );
}

export function TickRow({ ticked, ...row }: RowProps & { ticked: boolean }): ReactElement {
  return (
    <MenuRow
      {...row}
      role="checkbox"
      chosen={ticked}
      icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    />
  );
}

/** One of several, in a sheet. */
export function ChoiceRow({ chosen, ...row }: RowProps & { chosen: boolean }): ReactElement {
  return (
    <MenuRow
      {...row}
      role="radio"
      chosen={chosen}
      icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
    />
  );
}

interface RecordCardProps extends RowProps {
  tag?: { words: string; tone: Tone };
  /** A second control, at the end. */
  children?: ReactNode;
}

/** One stored thing in a list: a match, a session or a review. */
export function RecordCard({
  title,
  detail,
  tag,
  children,
  ...tap
}: RecordCardProps): ReactElement {
  return (
    <View style={[layout.card, styles.record]}>
      <Touchable
        {...tap}
        label={spoken(title, detail, tag?.words)}
        style={[layout.row, styles.opener]}
      >
        <View style={[layout.fill, layout.tight]}>
          <AppText kind="strong">{title}</AppText>
          <AppText kind="detail">{detail}</AppText>
          {tag && <Tag {...tag} />}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

export function Tag({ words, tone }: { words: string; tone: Tone }): ReactElement {
  const { ink, wash } = TONES[tone];
  return (
    <AppText kind="tag" colour={ink} style={[styles.tag, { backgroundColor: wash }]}>
      {words}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: metrics.control, paddingVertical: space.xs },
  record: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  opener: { flex: 1, padding: space.l, paddingRight: space.xs },
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.hair,
    borderRadius: radii.tag,
  },
});
