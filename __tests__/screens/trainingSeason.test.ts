import {selectLatestSeason} from '../../src/screens/trainingReleases/trainingSeason';

function selectSeasonDates(dates: string[]) {
  return selectLatestSeason(dates.map(releasedAt => ({releasedAt}))).map(
    release => release.releasedAt,
  );
}

it('continues a season across the new year, oldest release first', () => {
  expect(selectSeasonDates(['2027-01-05', '2026-12-20'])).toEqual([
    '2026-12-20',
    '2027-01-05',
  ]);
});

it('starts a new season after a pause of over 60 days', () => {
  expect(selectSeasonDates(['2026-09-01', '2026-05-20'])).toEqual([
    '2026-09-01',
  ]);
});
