import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, typography, palette, metrics, space } from '../../theme';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { useAnnounce } from './useAnnounce';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Worth knowing, but no reason not to save. */
  caution?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, caution, ...input }: TextFieldProps): ReactElement {
  const { accent } = useClubColours();
  const [hasFocus, setFocus] = useState(false);
  const remark = error ?? caution;
  useAnnounce(remark);
  return (
    <View style={layout.tight}>
      <AppText kind="label">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={palette.quiet}
        // iOS brings a multiline field clear of the keyboard only if the field does not scroll itself.
        scrollEnabled={input.multiline ? false : undefined}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        {...input}
        style={[
          fieldBox,
          styles.text,
          input.multiline && styles.tall,
          hasFocus && { borderColor: accent, backgroundColor: palette.card },
          error !== undefined && styles.wrong,
        ]}
      />
      {remark !== undefined && (
        <AppText kind="label" role="alert" colour={error ? palette.bad : palette.caution}>
          {remark}
        </AppText>
      )}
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
      <AppIcon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label="Search by name"
        placeholder="Search"
        placeholderTextColor={palette.quiet}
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

/** The grey box of every field in a form. */
export const { fieldBox } = StyleSheet.create({
  fieldBox: {
    minHeight: metrics.control,
    paddingHorizontal: space.m,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
});

const styles = StyleSheet.create({
  text: { ...typography.body, color: palette.ink, outlineWidth: 0, outlineStyle: 'solid' },
  tall: { minHeight: 2 * metrics.control, paddingVertical: space.m, textAlignVertical: 'top' },
  wrong: { borderColor: palette.bad },
  search: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  query: { flex: 1, minWidth: 0, minHeight: metrics.target },
});
