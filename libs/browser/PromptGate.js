const COOLDOWN_MS = 10000;

/**
 * Keeps a page from trapping the user behind repeated sheets. After one prompt, the next needs a
 * touch on the page, or a cooldown (VoiceOver activates links without a touch).
 */
export function createPromptGate() {
  let isPromptOpen = false;
  let blockedUntil = 0;

  return {
    reopen() {
      blockedUntil = 0;
    },

    /** Calls `showPrompt`, which settles when its sheet closes, unless the gate is closed. */
    async requestPrompt(showPrompt) {
      if (isPromptOpen || performance.now() < blockedUntil) return;
      isPromptOpen = true;
      await showPrompt();
      isPromptOpen = false;
      blockedUntil = performance.now() + COOLDOWN_MS;
    }
  };
}
