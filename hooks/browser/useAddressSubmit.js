import { resolveAddressInput } from '../../libs/domain/AddressInput';
import { selectCurrentSpaceId, selectRuleSpaceId } from '../../libs/store/Selectors';
import useRuntime from '../useRuntime';
import usePageOpener from './usePageOpener';

/** Returns what address entry does with typed text and with a chosen suggestion. */
export default function useAddressSubmit() {
  const { browserStore, interfaceStore } = useRuntime();
  const { openInCurrentTab, openInSpace } = usePageOpener();

  function openAddress(url, options) {
    const state = browserStore.getState();
    const ruleSpaceId = state.isPrivateActive ? null : selectRuleSpaceId(state, url);
    if (ruleSpaceId !== null && ruleSpaceId !== selectCurrentSpaceId(state)) {
      openInSpace(ruleSpaceId, url, options);
    } else {
      openInCurrentTab(url, options);
    }
  }

  function submitText(text) {
    const address = resolveAddressInput(text, browserStore.getState().settings.searchEngine);
    if (address === null) return;
    if (address.isSearch) openInCurrentTab(address.url);
    else openAddress(address.url, { isSchemeAdded: address.isSchemeAdded });
  }

  function submitSuggestion({ kind, tabId, url }) {
    if (kind === 'tab') {
      browserStore.getState().actions.activateTab(tabId);
      interfaceStore.setState({ isAddressEntryOpen: false });
    } else {
      openAddress(url);
    }
  }

  return { submitText, submitSuggestion };
}
