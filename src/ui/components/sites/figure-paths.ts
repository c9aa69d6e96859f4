import type { BodySide } from '@/models/sites/site';

// Paths use figure units, with x = 0 on the body's midline. A half path covers x >= 0 and is drawn
// a second time, mirrored.

/** From the neck, around the arm, down the leg and up to the midline. */
export const HALF_OUTLINE = `M17 68 C16.5 80 15.5 91 19 99 C23 108 42 113 57 118
  C73 122 82 135 83.5 153 C84 160 84 165 85.5 171 C89 185 91 200 93 214 C94.5 224 98 232 101 243
  C106 262 107 290 111.5 311 C113.5 317 120 320 124 328 C126.5 333 129 337 131 341
  C132 345 127.5 346 125 343 C123 341 121.5 338 119.5 336.5 C120.5 346 124 356 125.5 366
  C126 370 122 371 121 368 C122.5 376 117.5 377 116 372 C116.5 377 112 377 110.5 372 L109 367
  C108 370 105.5 369 104.5 365 C102 356 99 347 98 339 C97 331 98.5 324 96.5 317
  C91 298 79 275 74.5 251 C73 243 72 236 69.5 229 C64 213 59 195 57 176
  C55.5 194 51 212 51 233 C51 253 59 269 64 290 C68.5 310 69.5 332 68 354 C66 386 59 414 55 448
  H16 C14 418 6.5 386 4 350 C3.5 342 3 335 0 335`;

/** Extends past the midline, so that antialiasing leaves no seam between the halves. */
export const HALF_SILHOUETTE = `${HALF_OUTLINE} H-1 V68 Z`;

export const HALF_EAR = 'M25 48 C29 43 33 46 31.5 54 C30.5 60 28 65 24 64 Z';

export const HEAD = `M0 12 C17 12 27 24 27 43 C27 54 25.5 64 22 72 C18 81 8 89 0 89
  C-8 89 -18 81 -22 72 C-25.5 64 -27 54 -27 43 C-27 24 -17 12 0 12 Z`;

export const CHIN_SHADOW = 'M-16 76 H16 V85 C10 94 5 97 0 97 C-5 97 -10 94 -16 85 Z';

export const HAIR: Record<BodySide, string> = {
  front: `M-26 53 C-34 34 -29 8 -3 7 C4 6.5 9 8 13 11 C29 13 33 35 26 53 C25 43 21 35 14 28
    C6 36 -8 39 -21 40 C-24 43 -25 48 -26 53 Z`,
  back: `M26 53 C34 34 29 8 3 7 C-4 6.5 -9 8 -13 11 C-29 13 -33 35 -26 53 C-24 61 -19 66 -14 72
    C-8 78 8 78 14 72 C19 66 24 61 26 53 Z`,
};

const FINGERS = 'M105.5 353 L109 367 M111 352 L116 372 M116.5 350 L121 368';

export const HALF_CONTOURS: Record<BodySide, string> = {
  front: [
    'M12 98 C10.5 104 8 110 5.5 114', // Neck
    'M7 121 C16 117 30 123 46 122', // Collarbone
    'M12 177 C23 180 37 179 46 173', // Chest
    'M57 176 C56.5 172 55.5 169 54.5 166', // Armpit
    'M76 234 C80 235 85 234 88 231', // Elbow
    'M33 307 C26 317 17 326 8 332', // Groin
    FINGERS,
  ].join(' '),
  back: [
    'M0 112 V266', // Spine
    'M21 138 C17 150 19 166 25 175 C29 180 37 176 42 170', // Shoulder blade
    'M57 176 C56.5 171 56 166 56.5 161', // Armpit
    'M82 239 C85 241.5 89 240.5 91 237', // Elbow
    'M0 290 V324 C2 340 28 345 48 338', // Glute
    FINGERS,
  ].join(' '),
};

export const NAVEL = 'M0 239 C2.2 239 2.2 245 0 245 C-2.2 245 -2.2 239 0 239 Z';
