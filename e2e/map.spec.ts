import type { Locator, Page } from '@playwright/test';

import { DEMO_BUILDINGS } from '../dev/demoBuildings';
import type { Point } from '../src/graphics/map/types';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp({ buildings: ['avcilar'], permission: 'denied', isOnline: false });
  await page.getByRole('tab', { name: t('common.tab.Map') }).click();
  await expect(page.getByText(t('map.fault.nearest'), { exact: true })).toBeVisible();
  await getPin(page).click({ trial: true });
});

function getPin(page: Page): Locator {
  return page.getByTestId('vector-map').getByRole('button', { name: DEMO_BUILDINGS.avcilar.name });
}

function getScaleBar(page: Page): Locator {
  return page.getByRole('img', { name: /^Map scale/ });
}

/** Returns the position of the pin's tip, or NaN while the map replaces its canvas. */
async function getPinPoint(page: Page): Promise<Point> {
  const box = await getPin(page).boundingBox();
  return box ? { x: box.x + box.width / 2, y: box.y + box.height } : { x: NaN, y: NaN };
}

async function expectPinAt(page: Page, { x, y }: Point): Promise<void> {
  await expect
    .poll(() => getPinPoint(page))
    .toEqual({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
}

/** Presses, passes the distance at which a pan activates, and returns the pointer's position. */
async function startPan(page: Page, { x, y }: Point): Promise<Point> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y, { steps: 6 });
  await page.waitForTimeout(300);
  return { x: x + 30, y };
}

test('the map follows a drag, and redraws in the same position at its end', async ({ page }) => {
  const pointer = await startPan(page, { x: 120, y: 250 });
  const start = await getPinPoint(page);
  const initialLandPath = await page.getByTestId('map-land').getAttribute('d');

  await page.mouse.move(pointer.x + 60, pointer.y + 90, { steps: 10 });
  await expectPinAt(page, { x: start.x + 60, y: start.y + 90 });
  await expect(page.getByTestId('map-land')).toHaveAttribute('d', initialLandPath ?? '');

  await page.mouse.up();
  await expect(page.getByTestId('map-land')).not.toHaveAttribute('d', initialLandPath ?? '');
  await expectPinAt(page, { x: start.x + 60, y: start.y + 90 });
});

test('a drag that starts on a pin does not open the report', async ({ page, t }) => {
  const start = await getPinPoint(page);

  await startPan(page, { x: start.x, y: start.y - 25 });
  await page.mouse.up();
  await page.waitForTimeout(1000);

  await expect(page.getByRole('button', { name: t('common.edit') })).toBeHidden();
  expect((await getPinPoint(page)).x).toBeGreaterThan(start.x + 5);
});

test('the re-centre button undoes a pan', async ({ page, t }) => {
  const start = await getPinPoint(page);
  const pointer = await startPan(page, { x: 120, y: 250 });
  await page.mouse.move(pointer.x + 80, pointer.y + 40, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('button', { name: t('map.recentre') }).click();

  await expectPinAt(page, start);
});

test('a pinch zooms in', async ({ page }) => {
  await expect(getScaleBar(page)).toHaveText('20 km');
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (spread: number) => [
    { id: 0, x: 195 - spread, y: 250 },
    { id: 1, x: 195 + spread, y: 250 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(20),
  });
  for (let spread = 25; spread <= 150; spread += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getScaleBar(page)).toHaveText(/^(2|5|10) km$/);
});

test('the zoom buttons reach street scale and the whole world', async ({ page, t }) => {
  await page.getByRole('button', { name: t('map.zoomIn') }).click({ clickCount: 10, delay: 50 });
  await expect(getScaleBar(page)).toHaveText('10 m');

  await page.getByRole('button', { name: t('map.zoomOut') }).click({ clickCount: 16, delay: 50 });
  await expect(getScaleBar(page)).toHaveText('5,000 km');
  await expect(page.getByTestId('map-land')).toBeAttached();
});

test('a tap on a trace shows its details', async ({ page, t }) => {
  const point = await page.getByTestId('map-traces-REVERSE').evaluate((path: SVGPathElement) => {
    const midpoint = path.getPointAtLength(path.getTotalLength() / 2);
    const { x, y } = midpoint.matrixTransform(path.getScreenCTM() ?? undefined);
    return { x, y };
  });

  await page.touchscreen.tap(point.x, point.y + 8);

  await expect(page.getByText(t('map.movement.REVERSE'))).toBeVisible();
  await expect(page.getByText(t('map.fault.nearest'), { exact: true })).toBeHidden();
});

test('a tap on a pin opens the report', async ({ page, t }) => {
  await getPin(page).tap();

  await expect(page.getByRole('button', { name: t('map.openMap') })).toBeVisible();
});

test('the view survives the return of the network', async ({ page, t, updateDevice }) => {
  const pointer = await startPan(page, { x: 120, y: 250 });
  await page.mouse.move(pointer.x + 50, pointer.y + 50, { steps: 5 });
  await page.mouse.up();
  await getPin(page).click({ trial: true });
  const pannedPoint = await getPinPoint(page);

  await updateDevice({ isOnline: true });

  await expect(page.getByText(t('map.notice.offline'))).toBeHidden();
  await expectPinAt(page, pannedPoint);
});

test('the map is not mirrored in Arabic', async ({ page, openApp }) => {
  const pinPoint = await getPinPoint(page);
  await openApp({
    buildings: ['basaksehir'],
    language: 'ar',
    fix: { lat: 41.105, lon: 28.4, accuracyM: 18 },
  });
  await page.getByRole('tab').nth(1).click();

  const easternPin = page
    .getByTestId('vector-map')
    .getByRole('button', { name: DEMO_BUILDINGS.basaksehir.name });

  await expect.poll(async () => (await easternPin.boundingBox())?.x).toBeGreaterThan(pinPoint.x);
});
