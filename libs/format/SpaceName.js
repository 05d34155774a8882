/** Returns the user's name for `space`, or the translated name of Private. */
export function getSpaceName(space, t) {
  return space.isPrivate ? t('common.private') : space.name;
}
