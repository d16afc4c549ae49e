import { useState, type ReactElement } from 'react';
import { useConfirmDiscard } from '../../hooks';
import { ImportPreview, type ImportOrigin } from './components/ImportPreview';
import { ImportSource } from './components/ImportSource';
import { ImportSummary, type ImportOutcome } from './components/ImportSummary';

/** Three steps on one route, so that going back from the summary leaves the import. */
export function ImportScreen(): ReactElement {
  const [pasted, setPasted] = useState('');
  const [origin, setOrigin] = useState<ImportOrigin | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  useConfirmDiscard(origin === null && pasted.trim() !== '');

  if (outcome) return <ImportSummary {...outcome} />;
  return origin ? (
    <ImportPreview origin={origin} onBack={() => setOrigin(null)} onImported={setOutcome} />
  ) : (
    <ImportSource pasted={pasted} onPaste={setPasted} onRead={setOrigin} />
  );
}
