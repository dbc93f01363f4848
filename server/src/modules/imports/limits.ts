export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
export const MAX_EXPANDED_SIZE_BYTES = 80 * 1024 * 1024;
export const MAX_WORKBOOK_CELL_COUNT = 10_000_000;
/** The header must be among this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 50;
