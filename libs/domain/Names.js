import { MAX_NAME_LENGTH } from '../../constants/Limits';

/** The number of code points in `text`. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Trims the name of a space or folder and checks its length. */
export function validateName(text) {
  const name = text.trim();
  if (name === '') return { error: 'nameEmpty' };
  if (countCharacters(name) > MAX_NAME_LENGTH) return { error: 'nameTooLong' };
  return { name };
}

/** Trims `text` and cuts it to MAX_NAME_LENGTH code points. The result may be empty. */
export function truncateName(text) {
  const prefix = text.trim().slice(0, 2 * MAX_NAME_LENGTH);
  return Array.from(prefix).slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}
