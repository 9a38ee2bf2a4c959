/** Line styles that the vector map and the tile map share, in layout points. */
export const MAP_STYLES = {
  traceWidth: 2,
  highlightWidth: 3.5,
  haloWidth: 12,
  haloOpacity: 0.2,
  ringWidth: 1,
  ringOpacity: 0.5,
  ringDash: [4, 5],
  connectorWidth: 1.5,
  connectorDash: [2, 4],
  accuracyFillOpacity: 0.14,
};
