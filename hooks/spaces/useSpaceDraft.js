import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateName } from '../../libs/domain/Names';
import useDeviceSettings from '../useDeviceSettings';

/**
 * The unsaved name, icon, color and texture of a space, for `SpaceForm`. A name that is too long is
 * reported while typing, and an empty one once `validateDraft()` has refused it.
 */
export default function useSpaceDraft({ name, iconName, colorHex, texture }) {
  const { t } = useTranslation();
  const { announce } = useDeviceSettings();
  const [initialFields] = useState({ name, iconName, colorHex, texture });
  const [fields, setFields] = useState(initialFields);
  const [isRefused, setIsRefused] = useState(false);
  const nameInputRef = useRef(null);
  const { error } = validateName(fields.name);

  function validateDraft() {
    if (!error) return true;
    setIsRefused(true);
    announce(t(`refusal.${error}`));
    nameInputRef.current.focus();
    return false;
  }

  const isErrorVisible = error && (isRefused || error === 'nameTooLong');
  return {
    fields,
    nameInputRef,
    nameErrorMessage: isErrorVisible ? t(`refusal.${error}`) : undefined,
    hasChanges: Object.keys(fields).some((key) => fields[key] !== initialFields[key]),
    updateFields: (changes) => setFields((previousFields) => ({ ...previousFields, ...changes })),
    validateDraft
  };
}
