import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { applyPrivateRule, createPrivateSession } from '../domain/PrivateSession';
import { NOT_FOUND, findRecord } from '../domain/Records';
import { STORED_NAMES } from './StorageSchema';

/**
 * Applies the record rules of libs/domain to the store and persists their changes. A rule is called
 * as `rule(records, { now, scrollOffsets })`, and its result is returned without `changes`.
 * With `options.isCoalesced`, the write is delayed and merged with other page-driven changes.
 */
export function createRuleRunner({ getState, setState, persistence, getNow, createId }) {
  const scrollOffsets = new Map();

  function commitChanges(changes, { isCoalesced = false } = {}) {
    const state = getState();
    const changedNames = Object.keys(changes).filter((name) => changes[name] !== state[name]);
    if (changedNames.length === 0) return;
    setState(changes);
    if (!changedNames.some((name) => STORED_NAMES.includes(name))) return;
    if (isCoalesced) persistence.saveLater(changedNames);
    else persistence.save(changedNames.includes('history'));
  }

  /** Runs `rule` on the persisted spaces, to which Private does not belong. */
  function applyRule(rule, options) {
    const state = getState();
    if (state.status !== 'ready') return NOT_FOUND;
    const { changes, ...result } = rule(state, { now: getNow(), scrollOffsets });
    if (changes) commitChanges(changes, options);
    return result;
  }

  /** Runs `rule` on the private session if `spaceId` is Private, starting one if necessary. */
  function applySpaceRule(spaceId, rule, options) {
    if (spaceId !== PRIVATE_SPACE_ID) return applyRule(rule, options);
    return applyRule((state, context) => {
      const session = state.privateSession ?? createPrivateSession(createId());
      return applyPrivateRule(session, (records) => rule(records, context));
    });
  }

  /** Runs `rule` on the private session if it contains the tab. */
  function applyTabRule(tabId, rule, options) {
    const isPrivate = findRecord(getState().privateSession?.tabs ?? [], tabId) !== undefined;
    return isPrivate ? applySpaceRule(PRIVATE_SPACE_ID, rule) : applyRule(rule, options);
  }

  return { scrollOffsets, commitChanges, applyRule, applySpaceRule, applyTabRule };
}

/** Replaces the `deletion` in a rule's result with an `undo` that passes it to `reinsert`. */
export function attachUndo({ deletion, ...result }, reinsert) {
  return deletion ? { ...result, undo: () => reinsert(deletion) } : result;
}
