// Covers are 320 x 200, and a news card crops them to the middle 236. They hold no text, because a server can lack fonts.

export const INK_COLOR = '#3d4166';

/** Position, scale and optional rotation in degrees. */
type Placement = [x: number, y: number, scale: number, rotationDeg?: number];

export function transformShape(
  [x, y, scale, rotationDeg = 0]: Placement,
  shape: string,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})">${shape}</g>`;
}

export function drawCover(
  [topColor, bottomColor]: [string, string],
  shapes: string[],
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="800" viewBox="0 0 320 200"
      stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="320" height="200" fill="url(#sky)"/>
    ${shapes.join('')}
  </svg>`;
}

export function drawLandscape(): string {
  return `<path d="M0 126 36 106 88 130 136 110 196 134 256 104 320 128V200H0Z" fill="#b4b5ea"/>
    <path d="M0 146Q80 140 160 154T320 152V200H0Z" fill="#b3d168"/>
    <path d="M0 180Q100 168 200 179T320 178V200H0Z" fill="#8fb250"/>`;
}

export function drawCloud(placement: Placement): string {
  return transformShape(
    placement,
    '<path d="M0 20a10 10 0 0 1 12-10 16 16 0 0 1 30-2 12 12 0 0 1 18 12Z" fill="#fff" opacity=".8"/>',
  );
}

export function drawTree(placement: Placement): string {
  return transformShape(
    placement,
    `<rect x="-8" y="-50" width="16" height="44" rx="8" fill="#5c8a4a"/>
     <path d="M0 0V-28" stroke="#35502f" stroke-width="2"/>`,
  );
}

/** The birds fly to the right, with alternating wing positions. */
export function drawFlock(color: string, placements: Placement[]): string {
  const raisedWingsPath =
    'M62 48Q60 20 20 4Q24 34 40 54ZM66 44Q72 22 54 4Q48 20 52 40Z';
  const spreadWingsPath =
    'M64 46Q58 22 14 16Q26 40 40 54ZM64 54Q60 78 28 90Q34 70 42 58Z';
  return placements
    .map((placement, index) =>
      transformShape(
        placement,
        `<g transform="translate(-48 -48)" fill="${color}">
           <path d="M4 56 34 50Q52 46 64 42Q70 34 78 38L88 44 79 47Q72 62 50 63L32 61 10 68Z"/>
           <path d="${index % 2 === 0 ? raisedWingsPath : spreadWingsPath}"/>
         </g>`,
      ),
    )
    .join('');
}

/** The pigeon faces right on a 200 x 190 grid, with its feet at y = 182 and its ring at (118, 169). */
export function drawStandingPigeon(placement: Placement): string {
  const bodyPath =
    'M158 41C156 30 148 24 139 24C127 24 120 33 118 45C116 58 110 68 98 78C80 92 52 116 32 138L4 158C3 162 7 168 13 167L60 149C76 153 92 157 108 154C140 148 165 123 164 95C163 78 154 66 154 55C154 52 156 50 158 48Z';
  const wingPath =
    'M130 86C144 98 139 123 117 134C96 144 60 143 16 145C42 126 78 92 101 82C111 78 122 79 130 86Z';
  return transformShape(
    placement,
    `<clipPath id="body"><path d="${bodyPath}"/></clipPath>
     <clipPath id="wing"><path d="${wingPath}"/></clipPath>
     <path d="M99 150l-2 14 4 16m-8 1h21M117 148l-1 15 6 17m-6 1h20" fill="none" stroke="#dd6f6c" stroke-width="3.6"/>
     <rect x="113.5" y="165" width="10" height="8" rx="2" fill="#bcdc64" transform="rotate(-18 118 169)"/>
     <path d="M88 148l8 15 10-12 9 9 10-15Z" fill="#8f9bb3"/>
     <path d="M156 40Q166 42 172 48L155 49Z" fill="#3a3540"/>
     <path d="${bodyPath}" fill="#8f9bb3"/>
     <g clip-path="url(#body)">
       <path d="M95 70Q128 108 172 98V0H95Z" fill="#8672cf"/>
       <path d="M100 58Q130 90 172 80V0H95Z" fill="#4f9f8e"/>
       <path d="M100 42Q130 70 172 60V0H95Z" fill="#5d6884"/>
       <path d="M10 146l18 24-30 6Z" fill="#2e3447"/>
       <path d="M56 146Q130 156 166 104V170H56Z" fill="#5d6884" opacity=".28"/>
     </g>
     <path d="${wingPath}" fill="#c9d1e0"/>
     <g clip-path="url(#wing)">
       <path d="M58 108Q58 130 70 148H0Z" fill="#5d6884"/>
       <path d="M72 98Q70 124 86 144M88 88Q85 118 103 142" fill="none" stroke="#2e3447" stroke-width="6.5"/>
     </g>
     <ellipse cx="158.5" cy="41" rx="5" ry="3.2" transform="rotate(28 158 41)" fill="#fff"/>
     <circle cx="143" cy="38" r="4.5" fill="#f08a34" stroke="#eef0f5" stroke-width="1.3"/>
     <circle cx="143" cy="38" r="2" fill="#16181b"/>`,
  );
}
