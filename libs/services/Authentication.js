import { authenticateAsync } from 'expo-local-authentication';

/** Face ID or Touch ID, with the passcode as fallback. 'unavailable' means no passcode is set. */
export async function authenticate(promptMessage) {
  const { success, error } = await authenticateAsync({ promptMessage });
  if (success) return 'success';
  return error === 'passcode_not_set' ? 'unavailable' : 'cancelled';
}
