/** A phone has no overrides: it uses the states on the control server. */
export const readStateOverrides = () => ({});
