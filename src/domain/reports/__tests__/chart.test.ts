import { buildChart } from '../chart';
import { sumFigures } from '../figures';

const DATES = ['2027-01-01', '2027-01-03', '2027-12-31'].map((date) => ({
  date,
  figures: { ...sumFigures([]), workedMin: 60 },
}));

function listWorkedMinutes(endDate: string) {
  const { bars } = buildChart(DATES, { endDate, startDate: '2027-01-01' });
  return bars.map(({ figures }) => figures.workedMin);
}

it('has a bar for each date of a short range, empty dates included', () => {
  expect(listWorkedMinutes('2027-01-04')).toEqual([60, 0, 60, 0]);
});

it('has a bar for each week of a year, and one for the remaining day', () => {
  const emptyWeeks = Array.from({ length: 51 }, () => 0);

  expect(listWorkedMinutes('2027-12-31')).toEqual([120, ...emptyWeeks, 60]);
});
