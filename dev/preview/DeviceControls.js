/** The device's switches, beside the phone. */
export default function DeviceControls({ controls }) {
  function sendLink(formData) {
    controls.sendUrl(`facet://open?url=${encodeURIComponent(formData.get('url'))}`);
  }

  return (
    <aside className="device-controls">
      <label>
        <input type="checkbox" onChange={(event) => controls.setConnected(!event.target.checked)} />
        Airplane mode
      </label>
      <label>
        <input
          type="checkbox"
          onChange={(event) => controls.setAppState(event.target.checked ? 'background' : 'active')}
        />
        In the background
      </label>
      <button onClick={controls.sendMemoryWarning}>Send a memory warning</button>
      <form action={sendLink}>
        <input
          name="url"
          type="url"
          required
          aria-label="Link from another app"
          placeholder="https://"
        />
        <button>Open from another app</button>
      </form>
    </aside>
  );
}
