/**
 * Creates the adapter of a browser, which has no calendar.
 * @returns {{getPermission: Function, requestPermission: Function}}
 */
export function createDeviceCalendar() {
  const getPermission = async () => 'unavailable';
  return { getPermission, requestPermission: getPermission };
}
