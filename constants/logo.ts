import { COLOR } from './tokens';

/**
 * A road running to a mesa under the sun, in a ringed disc. Each shape ends on the ring, which hides
 * the joins, so no clip path is needed and several copies can share a page.
 */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
  <circle cx="60" cy="60" r="57" fill="${COLOR.tint}"/>
  <g stroke="${COLOR.text}" stroke-width="2.5" stroke-linejoin="round" stroke-linecap="round">
    <circle cx="83" cy="37" r="13" fill="#FFE81F"/>
    <path d="M9 67 20 56 24 41H51L55 55 67 67Z" fill="#C9501C"/>
    <path d="M84 67 90 60H101L107 67Z" fill="#C9501C"/>
    <path d="M32 48 30.5 56M43 48 44.5 58" fill="none"/>
    <path d="M3.43 67H116.57A57 57 0 0 1 3.43 67Z" fill="#F5BE72"/>
    <path d="M57 67H63L89 109.07A57 57 0 0 1 31 109.07Z" fill="${COLOR.primary}"/>
  </g>
  <path d="M59.3 73h1.4l.3 7h-2zM58.7 85h2.6l.4 10h-3.4zM58 100h4l.5 11h-5z" fill="${COLOR.surface}"/>
  <circle cx="60" cy="60" r="57" fill="none" stroke="${COLOR.primary}" stroke-width="5"/>
</svg>`;
