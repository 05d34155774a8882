import { useState } from 'react';
import { useSystemState } from './SystemState';

export default function FindBar({ findText }) {
  const [text, setText] = useState('');

  function findNext(event) {
    event.preventDefault();
    findText({ text });
  }

  return (
    <form className="find-bar" data-testid="find-bar" onSubmit={findNext}>
      <button type="button" onClick={() => useSystemState.setState({ findText: null })}>
        Done
      </button>
      <input
        aria-label="Find"
        autoFocus
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button
        type="button"
        aria-label="Previous match"
        onClick={() => findText({ text, isBackward: true })}
      >
        ↑
      </button>
      <button aria-label="Next match">↓</button>
    </form>
  );
}
