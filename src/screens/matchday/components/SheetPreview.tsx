import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow, layout, AppText } from '../../../components/common';
import { Crest } from '../../../components/game';
import type { SheetLine, TeamSheet } from '../../../formats';
import { elevation, palette, space, useLargeText } from '../../../theme';
import { dotted, inkOn } from '../../../utils';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={useLargeText() ? styles.wideFact : styles.fact}>
      <AppText kind="detail">{label}</AppText>
      <AppText kind="label">{value}</AppText>
    </View>
  );
}

function Heading({ words }: { words: string }): ReactElement {
  return (
    <AppText kind="strong" role="heading" style={styles.heading}>
      {words}
    </AppText>
  );
}

function Lines({ heading, lines }: { heading: string; lines: SheetLine[] }): ReactElement | null {
  return lines.length === 0 ? null : (
    <View>
      <Heading words={heading} />
      {lines.map(({ number, name, captain, position }, at) => (
        <View key={at} accessible style={styles.line}>
          <AppText kind="label" style={styles.number}>
            {number}
          </AppText>
          <WrapRow style={styles.player}>
            <AppText kind="label">{dotted(name, captain)}</AppText>
            {position !== '' && <AppText kind="detail">{position}</AppText>}
          </WrapRow>
        </View>
      ))}
    </View>
  );
}

/** The printed page's content, in its order, at a size that can be read on a phone. */
export function SheetPreview({ sheet }: { sheet: TeamSheet }): ReactElement {
  return (
    <View style={styles.paper}>
      <WrapRow
        style={[
          styles.head,
          { backgroundColor: sheet.primaryColour, borderColor: sheet.secondaryColour },
        ]}
      >
        {sheet.crestUri !== null && <Crest team={sheet} size={44} />}
        <AppText kind="title" colour={inkOn(sheet.primaryColour)}>
          {sheet.title}
        </AppText>
      </WrapRow>
      <WrapRow style={styles.facts}>
        {sheet.facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </WrapRow>
      <Lines {...sheet.starters} />
      <Lines {...sheet.subs} />
      {sheet.officers.lines.length > 0 && (
        <View style={layout.tight}>
          <Heading words={sheet.officers.heading} />
          <WrapRow style={styles.facts}>
            {sheet.officers.lines.map(({ role, name }, at) => (
              <Fact key={at} label={role} value={name} />
            ))}
          </WrapRow>
        </View>
      )}
      {sheet.signatures.map((label) => (
        <AppText key={label} kind="detail" style={styles.signature}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.m, gap: space.m, backgroundColor: palette.card, ...elevation.card },
  head: { padding: space.m, borderBottomWidth: 6 },
  facts: { alignItems: 'flex-start' },
  fact: { width: '48%' },
  wideFact: { width: '100%' },
  heading: { borderBottomWidth: 2, borderColor: palette.ink },
  player: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
  line: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  number: { minWidth: 18, flexShrink: 0 },
  signature: { marginTop: space.xl, borderTopWidth: 1, borderColor: palette.ink },
});
