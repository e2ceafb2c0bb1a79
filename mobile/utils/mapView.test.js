import { groupPins, STREET_ZOOM, viewAround } from './mapView.js';

const PHONE = { width: 390, height: 600 };

test('the first view holds every pin, however many, in few enough groups to draw', () => {
  const pins = Array.from({ length: 3000 }, (_, id) => ({ id, lat: 43 + (id % 60) / 10, lng: -1 + id / 400 }));
  const groups = groupPins(pins, viewAround(pins, PHONE), PHONE);
  expect(groups.flat()).toHaveLength(pins.length);
  expect(groups.length).toBeLessThan(50);
});

test('one position is shown at street level', () => {
  const view = viewAround([{ lat: -33.86, lng: 151.2 }], PHONE);
  expect(view).toEqual({ lat: expect.closeTo(-33.86), lng: expect.closeTo(151.2), zoom: STREET_ZOOM });
});

test("from afar a gauge is left to its site's pin, and from near it has its own", () => {
  const site = { lat: 48.85, lng: 2.35 };
  const gauge = { lat: 48.8503, lng: 2.35, parent: site };
  expect(groupPins([site, gauge], { ...site, zoom: 10 }, PHONE)).toEqual([[site]]);
  expect(groupPins([site, gauge], { ...site, zoom: 18 }, PHONE)).toEqual([[site], [gauge]]);
});

test('a pin just across the date line is in view', () => {
  const pin = { lat: -16.8, lng: -179.999 };
  expect(groupPins([pin], { lat: -16.8, lng: 179.999, zoom: 12 }, PHONE)).toEqual([[pin]]);
});
