// A drawn 800 x 600 scene: a pencil at the top left and scissors at the bottom right.
import sharp from 'sharp';

export const PENCIL_CENTER = { x: 0.27, y: 0.2 };
export const SCISSORS_CENTER = { x: 0.72, y: 0.68 };

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#e8e4dc"/>
  <g transform="translate(216 120) rotate(-20)">
    <rect x="-160" y="-13" width="40" height="26" rx="8" fill="#e8808c"/>
    <rect x="-135" y="-13" width="24" height="26" fill="#999"/>
    <rect x="-111" y="-13" width="225" height="26" fill="#f5b800"/>
    <rect x="-111" y="4" width="225" height="9" fill="#d99a00"/>
    <path d="M114 -13 L164 0 L114 13 Z" fill="#d9b380"/>
    <path d="M148 -4 L164 0 L148 4 Z" fill="#222"/>
  </g>
  <g transform="translate(576 408) rotate(30)">
    <path d="M16 40 L-14 0 L-44 -150 L8 -20 Z" fill="#8a9099"/>
    <path d="M-16 40 L14 0 L44 -150 L-8 -20 Z" fill="#aab0b8"/>
    <ellipse cx="-34" cy="76" rx="24" ry="38" fill="none" stroke="#c62828" stroke-width="14"/>
    <ellipse cx="34" cy="76" rx="24" ry="38" fill="none" stroke="#c62828" stroke-width="14"/>
    <circle r="5" fill="#444"/>
  </g>
</svg>`;

export const drawScene = () => sharp(Buffer.from(SCENE_SVG)).removeAlpha().png().toBuffer();
