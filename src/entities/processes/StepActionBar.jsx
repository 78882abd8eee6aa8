import { useRef } from 'react';

import { DecisionSheet } from './DecisionSheet';
import { prepareDecision } from './processSaves';
import { canActOnProcess } from './processState';
import { ReassignSheet } from './ReassignSheet';
import { StepButtons } from './StepButtons';
import { useProcessCommand } from './useProcessCommand';
import { useSheetSnapshot } from './useSheetSnapshot';
import { useCurrentUser } from '../users/useCurrentUser';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Shows no buttons when the user cannot act, or without a `process`. Keep it mounted then too, so
 * that an open sheet keeps its text when someone else decides the step.
 */
export function StepActionBar({ process, target }) {
  const user = useCurrentUser();
  const runCommand = useProcessCommand();
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const isThrottledRef = useRef(false);

  // The next step can be the same user's, and its button can appear between the taps of a double tap.
  function decideStep(decision) {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    runCommand(prepareDecision({ process, target }, decision));
  }

  return (
    <>
      {canActOnProcess(user, process) && (
        <StepButtons
          process={process}
          isTargetMissing={process.targetId !== null && target === undefined}
          onDecide={decideStep}
          onOpenSheet={action => openSheet({ action, process, target })}
        />
      )}
      {snapshot?.action === 'reassign' ? (
        <ReassignSheet {...sheetProps} process={snapshot.process} />
      ) : (
        snapshot && <DecisionSheet {...sheetProps} {...snapshot} />
      )}
    </>
  );
}
