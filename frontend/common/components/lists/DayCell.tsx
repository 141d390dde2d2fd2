/** A phone's own cells measure themselves rightly. */
export const DayCell = undefined;
