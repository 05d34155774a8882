export default function SystemDialog({ dialog }) {
  const { title, message, imageUri, fields = [], buttons, isSheet, closeDialog } = dialog;

  function submitForm(event) {
    event.preventDefault();
    const values = Object.fromEntries(new FormData(event.currentTarget));
    closeDialog({ button: event.nativeEvent.submitter.value, values });
  }

  // The last button comes first in the DOM, which makes it the one that Enter presses.
  const buttonEntries = Object.entries(buttons).reverse();
  return (
    <div className="system-scrim">
      <form
        className={isSheet ? 'system-dialog system-sheet' : 'system-dialog'}
        data-testid="system-dialog"
        onSubmit={submitForm}
      >
        {imageUri && <img src={imageUri} alt="" />}
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        {fields.map(({ label, ...field }, index) => (
          <input
            key={field.name}
            aria-label={label}
            placeholder={label}
            autoFocus={index === 0}
            {...field}
          />
        ))}
        <footer>
          {buttonEntries.map(([value, label]) => (
            <button key={value} value={value}>
              {label}
            </button>
          ))}
        </footer>
      </form>
    </div>
  );
}
