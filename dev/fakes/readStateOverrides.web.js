/** Reads the fake states that apply to this browser only, from `localStorage['daysheaf.fakes']`. */
export const readStateOverrides = () => JSON.parse(localStorage.getItem('daysheaf.fakes')) ?? {};
