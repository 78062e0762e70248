// All values are in dp.
export const SPACE = 8
export const MIN_TOUCH_SIZE = 48
export const ICON_SIZE = 24
export const MAX_CONTENT_WIDTH = 680

/** The limit on system text scaling in bars, whose height would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3

/** The limit in rows that name a region. Above it, 'Northamptonshire' breaks mid-word. */
export const MAX_REGION_FONT_SCALE = 1.5

/** A style that centres content at a readable width on tablets and in landscape. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }
