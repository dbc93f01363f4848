import type {Page} from '@playwright/test';
import type {FakeLocationState} from '../../dev/fakes/fakeLocation';

/** The seeded Jingyun One-Loft, at 39.8° N, 116.8° E. */
export const VENUE_PATH = 'organizers/00000000-0000-4000-8000-000000000101';

export function setLocationState(
  page: Page,
  state: Partial<FakeLocationState>,
) {
  return page.evaluate(
    update => window.fakePlatform.location.store.setState(update),
    state,
  );
}

export function moveTo(
  page: Page,
  lat: number,
  lng: number,
  headingDeg?: number,
) {
  return setLocationState(page, {fix: {lat, lng, headingDeg, accuracyM: 8}});
}

export function getRouteLine(page: Page) {
  return page.getByTestId('map-polyline-route');
}
