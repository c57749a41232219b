/**
 * Sets `lane` on each interval to the lowest index at which it overlaps no other.
 * @param {{from: number, to: number}[]} intervals Sorted by `from`; `to` is exclusive.
 * @returns {number} The number of lanes.
 */
export function assignLanes(intervals) {
  const laneEnds = [];
  for (const interval of intervals) {
    let lane = 0;
    while (laneEnds[lane] > interval.from) lane += 1;
    laneEnds[lane] = interval.to;
    interval.lane = lane;
  }
  return laneEnds.length;
}
