const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const weekday = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const midnight = /[t ](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;
const yearLast = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;

/** The words and numbers of a date, with one space between them. */
const tidy = (typed: string): string =>
  typed
    .toLowerCase()
    .replace(weekday, '')
    .replace(midnight, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1 $2 $3')
    .replace(/[\s,./\u2010-\u2015-]+/g, ' ')
    .trim();

function isoDate(year = '', month = '', day = ''): string | null {
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const iso = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(iso).toJSON()?.startsWith(iso) ? iso : null;
}

function bothOrders(typed: string) {
  const [, first, second, year] = yearLast.exec(tidy(typed)) ?? [];
  return { dayFirst: isoDate(year, second, first), monthFirst: isoDate(year, first, second) };
}

/** Each real date, as YYYY-MM-DD, that the text can mean. `01/02/2027` means two. */
export function readingsOfDate(typed: string): string[] {
  const { year, month, day } =
    [
      /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
      /^(?<day>\d{1,2}) ?(?<month>[a-z]{3,}) ?(?<year>\d{4}|\d{2})$/,
      /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4})$/,
    ]
      .map((spelling) => spelling.exec(tidy(typed))?.groups)
      .find(Boolean) ?? {};
  const readings = year ? [isoDate(year, month, day)] : Object.values(bothOrders(typed));
  return [...new Set(readings)].filter((reading) => reading !== null);
}

/** One `25/01/2027` shows that a whole column puts the day first, and settles its `01/02/2027`. */
export function settleDayOrder(column: readonly string[]): string[] {
  const readings = column.map(bothOrders);
  const showsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const showsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (showsDayFirst === showsMonthFirst) return [...column];
  const order = showsDayFirst ? 'dayFirst' : 'monthFirst';
  return column.map((typed, row) => readings[row]?.[order] ?? typed);
}
