/** For a focusable view that shows its focus in another way, or is only a backdrop. */
export const NO_OUTLINE = { outlineWidth: 0, outlineStyle: 'solid' };
