const OPEN_EYES = '<path d="M-5 4h0M5 4h0" stroke-width="3"/>';
const CLOSED_EYES = '<path d="M-7.5 4q2.5 2.5 5 0M2.5 4q2.5 2.5 5 0" stroke-width="1.2"/>';

const drawPerson = ({ eyes = OPEN_EYES, faceOffset = 0 } = {}) => `
  <path d="M-30 62c0-26 12-38 30-38s30 12 30 38v60h-60z" fill="#078930"/>
  <path d="M-21 2a21 23 0 0 1 42 0c0 12 3 20 7 32-16 14-40 14-56 0 4-12 7-20 7-32z" fill="#FFF8E7"/>
  <path d="M-27 33c16 13 38 13 54 0" fill="none" stroke="#DA121A" stroke-width="3"/>
  <ellipse cy="4" rx="14" ry="17" fill="#8D5A3B"/>
  <path d="M-14 2c0-20 28-20 28 0-5-6-9-8-14-10-5 2-9 4-14 10z" fill="#241510"/>
  <g transform="translate(${faceOffset})" fill="none" stroke="#241510" stroke-linecap="round">
    ${eyes}<path d="M-4.5 11.5q4.5 4 9 0" stroke-width="1.5"/>
  </g>`;

const ID_CARD = `
  <rect width="320" height="200" rx="14" fill="#EEF4EE"/>
  <path d="M0 14A14 14 0 0 1 14 0h292a14 14 0 0 1 14 14v26H0z" fill="#BFDFC9"/>
  <rect x="18" y="15" width="130" height="10" rx="5" fill="#5D9772"/>
  <svg x="18" y="58" width="96" height="120">
    <rect width="96" height="120" rx="8" fill="#CFDDD3"/>
    <g transform="translate(48 46) scale(1.25)">${drawPerson()}</g>
  </svg>
  <path d="M139 71h130M139 97h90M139 123h110" stroke="#B5C4BA" stroke-width="10"
    stroke-linecap="round"/>
  <rect x="134" y="152" width="164" height="18" rx="4" fill="#7C9084"/>`;

export const ID_CARD_SCENE = {
  viewBox: '-40 -20 400 240',
  background: '#2B2622',
  content: ID_CARD,
};

const createPortraitScene = (pose) => ({
  viewBox: '-30 -30 60 74',
  background: '#CBD8CF',
  content: drawPerson(pose),
});

export const PORTRAIT_SCENE = createPortraitScene();

export const SCENES_BY_POSE = {
  closeEyes: createPortraitScene({ eyes: CLOSED_EYES }),
  turnHead: createPortraitScene({ faceOffset: 4.5 }),
};

// The background extends past the view box, so that a scene fills any aspect ratio.
export const createSceneUri = ({ viewBox, background, content }, { width, height }) =>
  `data:image/svg+xml;base64,${btoa(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">
      <rect x="-2000" y="-2000" width="4000" height="4000" fill="${background}"/>${content}
    </svg>`)}`;
