/** The action that sign-in interrupted. It resumes after a successful sign-in or sign-up. */
let pendingAction: (() => void) | undefined;

export function setPendingAction(action: (() => void) | undefined): void {
  pendingAction = action;
}

export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
