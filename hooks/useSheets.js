import { createContext, useContext } from 'react';

export const SheetsContext = createContext(null);

/**
 * Returns the functions that present sheets. A new sheet replaces the open one, and any of them
 * takes a `colorHex` to use in place of the current space's.
 *
 * - `showSheet(Content, props)` renders `<Content {...props} />`, which returns a `<Sheet>`. The
 *   promise resolves with the value passed to `closeSheet`, or undefined on dismissal.
 * - `showActions({ title, message, header, actions })`: see `ActionSheet`.
 * - `showChoice({ title, message, iconName, choices })`: see `ChoiceSheet`.
 * - `confirmAction({ title, message, iconName, confirmLabel, cancelLabel, isDestructive })`
 *   resolves with true if the user confirms.
 * - `promptText({ title, label, initialText, submitLabel, onSubmit })`: see `PromptSheet`.
 * - `dismissSheets()`
 */
export default function useSheets() {
  return useContext(SheetsContext);
}

/** Holds true while a sheet is open. */
export const SheetOpenContext = createContext(false);

export const PresentedSheetContext = createContext(null);

/** Returns `{ isOpen, closeSheet(result), onClosed }` for the sheet that contains the caller. */
export function usePresentedSheet() {
  return useContext(PresentedSheetContext);
}
