import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tool, Toolbar } from '../../../components/common';
import { UndoTool } from '../../../components/game';

interface ScoringToolsProps {
  reviewId: string;
  /** Where the one-at-a-time form stands. The grid has no steps. */
  steps: { at: number; count: number; onGoTo(at: number): void } | null;
}

/** Each tool keeps its size from the first step to the last, so none slides under the thumb. */
export function ScoringTools({ reviewId, steps }: ScoringToolsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Toolbar>
      <UndoTool />
      <Tool
        main={steps === null}
        label="Report"
        icon="text-box-outline"
        onPress={() => navigation.navigate('ReviewReport', { reviewId })}
      />
      {steps && (
        <>
          <Tool
            label="Previous"
            icon="chevron-left"
            disabled={steps.at === 0}
            onPress={() => steps.onGoTo(steps.at - 1)}
          />
          <Tool
            main
            label="Next"
            icon="chevron-right"
            disabled={steps.at === steps.count - 1}
            onPress={() => steps.onGoTo(steps.at + 1)}
          />
        </>
      )}
    </Toolbar>
  );
}
