import './keyboard-picture.css';

import { createPortal } from 'react-dom';

const DIGIT_ROWS = ['123', '456', '789', '.0⌫'];
const LETTER_ROWS = ['qwertyuiop', 'asdfghjkl', '⇧zxcvbnm⌫', ' '];

/** Shows the area that a phone's keyboard covers. The keys do nothing. */
const KeyboardPicture = ({ inputMode, height }) => {
  const rows = ['numeric', 'tel'].includes(inputMode) ? DIGIT_ROWS : LETTER_ROWS;

  return createPortal(
    <div aria-hidden className="keyboard-picture" style={{ height }}>
      {rows.map((row) => (
        <div key={row}>
          {[...row].map((character) => (
            <kbd key={character}>{character}</kbd>
          ))}
        </div>
      ))}
    </div>,
    document.body,
  );
};

export default KeyboardPicture;
