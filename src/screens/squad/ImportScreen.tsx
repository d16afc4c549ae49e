import { useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, Notice, Page } from '../../components/common';
import type { Panel } from '../../formats';
import { useConfirmDiscard } from '../../hooks';
import type { ScreenProps } from '../../types';
import { ImportPreview, spellSkipped, type ImportOutcome } from './components/ImportPreview';
import { ImportSource } from './components/ImportSource';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const [pasted, setPasted] = useState('');
  const [panel, setPanel] = useState<Panel | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  useConfirmDiscard(outcome === null && pasted.trim() !== '');

  if (outcome) {
    return (
      <Page
        title="Import"
        pinned={<ActionButton label="See the squad" onPress={() => navigation.popTo('TeamHub')} />}
      >
        <EmptyState
          icon="check-circle"
          title={`${outcome.added} added, ${outcome.skipped.length} skipped`}
          line="New players are available, with three stars."
        >
          {outcome.skipped.length > 0 && (
            <Notice headline="Skipped" detail={outcome.skipped.map(spellSkipped).join('\n')} />
          )}
        </EmptyState>
      </Page>
    );
  }
  return panel ? (
    <ImportPreview panel={panel} onBack={() => setPanel(null)} onImported={setOutcome} />
  ) : (
    <ImportSource pasted={pasted} onPaste={setPasted} onRead={setPanel} />
  );
}
