/**
 * React Native sorts a map's native children by `zIndex`. Markers rank above every shape, so that
 * they are the last children and a new set of them is appended (see `GoogleTileMap`).
 */
export const Z_INDEX = {
  trace: 1,
  halo: 2,
  highlight: 3,
  connector: 4,
  ringLabel: 5,
  device: 6,
  pin: 7,
};
