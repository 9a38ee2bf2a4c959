// The published types describe version 2. Version 1 is the copy that country-coder already bundles.
declare module 'lineclip' {
  type Point = [number, number];
  type Box = [number, number, number, number];

  const lineclip: {
    polyline(points: Point[], bbox: Box): Point[][];
    polygon(points: Point[], bbox: Box): Point[];
  };
  export default lineclip;
}
