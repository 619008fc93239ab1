import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { EDITOR_STEPS, type EditorStep } from '../lib/editorSteps';

/** Android's back button and the header send GO_BACK, and iOS's edge swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export interface EditorNavigation {
  step: EditorStep;
  /** Undefined on the step that the editor opened with. */
  previousStep: EditorStep | undefined;
  openStep(step: EditorStep): void;
  /** Returns to the review if the step was opened from it, and otherwise opens the following step. */
  openNextStep(): void;
  openPreviousStep(): void;
  closeEditor(): void;
}

/** Keeps a history of steps, which going back unwinds before it closes the screen. */
export function useEditorNavigation(initialHistory: EditorStep[]): EditorNavigation {
  const navigation = useNavigation();
  const [history, setHistory] = useState(initialHistory);
  const isClosingRef = useRef(false);
  const step = history.at(-1) ?? 'review';
  const previousStep = history.at(-2);

  function replaceHistory(nextHistory: EditorStep[]): void {
    Keyboard.dismiss();
    setHistory(nextHistory);
  }

  function openStep(nextStep: EditorStep): void {
    replaceHistory([...history, nextStep]);
  }

  function openPreviousStep(): void {
    replaceHistory(history.slice(0, -1));
  }

  function openNextStep(): void {
    if (previousStep === 'review') return openPreviousStep();
    openStep(EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1] ?? 'review');
  }

  function closeEditor(): void {
    isClosingRef.current = true;
    // The owner can leave while the save that precedes this call is in progress.
    if (navigation.isFocused()) navigation.goBack();
  }

  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isClosingRef.current) openPreviousStep();
    else navigation.dispatch(action);
  });

  return { step, previousStep, openStep, openNextStep, openPreviousStep, closeEditor };
}
