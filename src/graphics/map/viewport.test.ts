import { getDestination } from '../../geo/distance';
import {
  createViewport,
  getCamera,
  getViewportBounds,
  panViewport,
  projectCoordinates,
  unprojectPoint,
  WORLD_CAMERA,
  zoomCamera,
  zoomViewport,
} from './viewport';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, bottom: 300 };
const CAMERA = { center: { lat: 41, lon: 29 }, radiusKm: 50 };

describe('createViewport', () => {
  it.each([0, 41, -54, 78])('fits the radius to the shorter side at latitude %d', (lat) => {
    const center = { lat, lon: 10 };
    const viewport = createViewport({ center, radiusKm: 5 }, SIZE);

    expect(
      Math.abs(projectCoordinates(viewport, getDestination(center, 90, 5)).x - 400),
    ).toBeLessThan(2);
    expect(
      Math.abs(projectCoordinates(viewport, getDestination(center, 0, 5)).y - 200),
    ).toBeLessThan(2);
  });

  it('centres the camera between the cards', () => {
    const point = projectCoordinates(createViewport(CAMERA, SIZE, PADDING), CAMERA.center);

    expect(point).toEqual({ x: 200, y: expect.closeTo(300) });
  });

  it('keeps a positive scale when the cards cover the whole map', () => {
    const viewport = createViewport(CAMERA, SIZE, { top: 500, bottom: 500 });

    expect(viewport.pointsPerDegree).toBeGreaterThan(50);
  });

  it('shows every longitude for the world camera', () => {
    const [minLon, , maxLon] = getViewportBounds(createViewport(WORLD_CAMERA, SIZE));

    expect(maxLon - minLon).toBeCloseTo(360, -1);
  });

  it('stays finite at a pole', () => {
    const viewport = createViewport({ center: { lat: 90, lon: 0 }, radiusKm: 100 }, SIZE);

    expect(getViewportBounds(viewport).every(Number.isFinite)).toBe(true);
  });
});

it('recovers the camera from its viewport', () => {
  expect(getCamera(createViewport(CAMERA, SIZE, PADDING), PADDING)).toEqual({
    center: { lat: expect.closeTo(41), lon: expect.closeTo(29) },
    radiusKm: expect.closeTo(50),
  });
});

it('returns a longitude within ±180° for a point across the antimeridian', () => {
  const viewport = createViewport({ center: { lat: 0, lon: 179.9 }, radiusKm: 111.32 }, SIZE);

  expect(unprojectPoint(viewport, { x: 400, y: 400 }).lon).toBeCloseTo(-179.1);
});

it('moves the content with a pan', () => {
  const viewport = panViewport(createViewport(CAMERA, SIZE), { x: 30, y: -50 });

  expect(projectCoordinates(viewport, CAMERA.center)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(350),
  });
});

it('keeps the content under the focus of a zoom in position', () => {
  const viewport = createViewport(CAMERA, SIZE);
  const focus = { x: 80, y: 650 };

  const point = projectCoordinates(
    zoomViewport(viewport, 3, focus),
    unprojectPoint(viewport, focus),
  );

  expect(point).toEqual({ x: expect.closeTo(80), y: expect.closeTo(650) });
});

it('stops a pinch at the width of the world', () => {
  const viewport = zoomViewport(createViewport(CAMERA, SIZE), 1e-9, { x: 200, y: 400 });

  expect(viewport.pointsPerDegree * 360).toBeCloseTo(400);
});

it('limits the zoom buttons to the range from 25 m to the whole world', () => {
  const camera = { center: { lat: 0, lon: 0 }, radiusKm: 50 };

  expect(zoomCamera(camera, 1e9).radiusKm).toBe(0.025);
  expect(zoomCamera(camera, 1e-9).radiusKm).toBeCloseTo(20_037.5, 0);
});
