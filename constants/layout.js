/** From this window width, a list and its detail sit side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const TAB_BAR_HEIGHT = 56;

/** Room beneath a list's last row, so that the add button never covers it. */
export const ADD_BUTTON_CLEARANCE = 96;

/** Bars and tiles of fixed size stop growing with the system text size at this factor. */
export const COMPACT_TEXT_MAX_SCALE = 1.3;

/** The margin of the summary PDF's pages, in points. */
export const PRINT_MARGIN = 36;

/** A list row names this many teeth and counts the rest, to leave room for its other details. */
export const ROW_TOOTH_LABEL_COUNT = 4;
