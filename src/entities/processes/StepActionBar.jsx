import { DecisionSheet } from './DecisionSheet';
import { prepareDecision } from './processSaves';
import { canActOnProcess } from './processState';
import { ReassignSheet } from './ReassignSheet';
import { StepButtons } from './StepButtons';
import { useSheetSnapshot } from '../../components/sheet/useSheetSnapshot';
import { useCommand } from '../saves/useCommand';
import { useTapThrottle } from '../saves/useTapThrottle';
import { useCurrentUser } from '../users/useCurrentUser';

/**
 * Shows no buttons when the user cannot act, or without a `process`. Keep it mounted then too, so
 * that an open sheet keeps its text when someone else decides the step.
 */
export function StepActionBar({ process, target }) {
  const user = useCurrentUser();
  const runCommand = useCommand('workflow');
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const throttleTap = useTapThrottle();

  // The next step can be the same user's, and its button can appear between the taps of a double tap.
  function decideStep(decision) {
    throttleTap(() => runCommand(prepareDecision({ process, target }, decision)));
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
