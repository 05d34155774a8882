// Chrome's bookmark importer decodes exactly these five references; it does not know &apos;.
const CHARACTER_REFERENCES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;'
};

/** Escapes `text` for use as HTML text or as a quoted attribute value. */
export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character]);
}
