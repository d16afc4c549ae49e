import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { corner, paint, reach, space, TONES, type Tone } from '../../theme';
import { spoken } from '../../utils';
import { Glyph, type GlyphName } from './Glyph';
import { layout } from './layout';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface RowProps extends Pick<TapProps, 'onPress' | 'disabled'> {
  title: string;
  detail?: string;
}

/** An icon, a title and a line of detail, for a menu. */
export function MenuRow({
  title,
  detail,
  icon,
  ...tap
}: RowProps & Pick<TapProps, 'role' | 'chosen'> & { icon: GlyphName }): ReactElement {
  const { accent } = useClubColours();
  return (
    <Tap {...tap} label={spoken(title, detail)} style={[layout.row, styles.row]}>
      <Glyph name={icon} size={26} colour={tap.chosen === false ? paint.outline : accent} />
      <View style={layout.fill}>
        <Words kind="strong">{title}</Words>
        {Boolean(detail) && <Words kind="detail">{detail}</Words>}
      </View>
    </Tap>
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
      <Tap {...tap} label={spoken(title, detail, tag?.words)} style={[layout.row, styles.opener]}>
        <View style={[layout.fill, layout.tight]}>
          <Words kind="strong">{title}</Words>
          <Words kind="detail">{detail}</Words>
          {tag && <Tag {...tag} />}
        </View>
      </Tap>
      {children}
    </View>
  );
}

export function Tag({ words, tone }: { words: string; tone: Tone }): ReactElement {
  const { ink, wash } = TONES[tone];
  return (
    <Words kind="tag" colour={ink} style={[styles.tag, { backgroundColor: wash }]}>
      {words}
    </Words>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: reach.control, paddingVertical: space.xs },
  record: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  opener: { flex: 1, padding: space.l, paddingRight: space.xs },
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.hair,
    borderRadius: corner.tag,
  },
});
