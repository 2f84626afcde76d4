// SVG elements as strings.

export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const drawPath = (pathData, fill) => `<path d="${pathData}" fill="${fill}"/>`;

export const drawStroke = (pathData, color, width) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
     stroke-linecap="round" stroke-linejoin="round"/>`;

/** @param {string|Array} children An element, or nested arrays of elements. */
export const drawGroup = (children, attributes = '') =>
  `<g ${attributes}>${[children].flat(Infinity).join('')}</g>`;

export const drawAt = (x, y, scale, children) =>
  drawGroup(children, `transform="translate(${x} ${y}) scale(${scale})"`);

export const drawTranslucent = (opacity, children) => drawGroup(children, `opacity="${opacity}"`);

export const drawRepeated = (count, drawItem) =>
  Array.from({ length: count }, (item, index) => drawItem(index));

export const drawDocument = (width, height, children) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawGroup(children)}</svg>`;
