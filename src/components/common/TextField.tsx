import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useClubColours } from '../../contexts';
import { DayPicker } from '../../services';
import { corner, lettering, paint, reach, space } from '../../theme';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Words } from './Words';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Worth knowing, but no reason not to save. */
  caution?: string;
  /** The field takes the keyboard whenever this changes to a number above 0. */
  summons?: number;
}

export function TextField({
  label,
  error,
  caution,
  summons,
  ...input
}: TextFieldProps): ReactElement {
  const { accent } = useClubColours();
  const [hasFocus, setFocus] = useState(false);
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (summons) ref.current?.focus();
  }, [summons]);
  const remark = error ?? caution;
  return (
    <View style={layout.tight}>
      <Words kind="label">{label}</Words>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={paint.quiet}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        {...input}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.tall,
          hasFocus && { borderColor: accent, backgroundColor: paint.card },
          error !== undefined && styles.wrong,
        ]}
      />
      {remark !== undefined && (
        <Words kind="label" role="alert" colour={error ? paint.bad : paint.caution}>
          {remark}
        </Words>
      )}
    </View>
  );
}

interface DayFieldProps {
  label: string;
  day: string;
  onPick(day: string): void;
  /** On one line with its label, to sit above a list. */
  beside?: boolean;
}

export function DayField({ beside, ...picker }: DayFieldProps): ReactElement {
  return (
    <View style={beside ? layout.row : layout.tight}>
      <Words kind="label">{picker.label}</Words>
      <View style={[styles.box, layout.row, beside && styles.beside]}>
        <DayPicker {...picker} textStyle={{ ...lettering.body, color: paint.ink }} />
      </View>
    </View>
  );
}

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.search}>
      <Glyph name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label="Search by name"
        placeholder="Search"
        placeholderTextColor={paint.quiet}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={[styles.text, styles.query]}
      />
      {query !== '' && (
        <IconAction label="Clear search" icon="close" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: reach.control,
    paddingHorizontal: space.m,
    borderRadius: corner.card,
    borderWidth: 2,
    borderColor: paint.field,
    backgroundColor: paint.field,
  },
  text: { ...lettering.body, color: paint.ink, outlineWidth: 0, outlineStyle: 'solid' },
  tall: { minHeight: 2 * reach.control, paddingVertical: space.m, textAlignVertical: 'top' },
  beside: {
    flex: 1,
    minHeight: reach.target,
    borderWidth: 1,
    borderColor: paint.outline,
    backgroundColor: paint.card,
  },
  wrong: { borderColor: paint.bad },
  search: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: paint.outline,
    backgroundColor: paint.card,
  },
  query: { flex: 1, minWidth: 0, minHeight: reach.target },
});
