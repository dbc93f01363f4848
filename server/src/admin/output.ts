type FieldValue = string | number | boolean | null;

/** Both functions escape control characters, so users' text cannot drive the terminal or forge a line. */
export interface AdminOutput {
  printLine: (text: string) => void;
  /** Prints each record as a block of `name  value` lines, without its null and empty fields. */
  printRecords: <Row extends Record<keyof Row, FieldValue>>(
    records: Row[],
  ) => void;
}

// C0 and C1 controls, line and paragraph separators, and the marks that reorder text.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export function escapeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, character =>
    character === '\n'
      ? '\\n'
      : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function createAdminOutput(
  writeLine: (line: string) => void,
): AdminOutput {
  const printLine = (text: string): void =>
    writeLine(escapeControlCharacters(text));
  return {
    printLine,
    printRecords(records) {
      for (const record of records) {
        const fields = Object.entries<FieldValue>(record);
        const nameWidth = Math.max(...fields.map(([name]) => name.length));
        for (const [name, value] of fields) {
          if (value !== null && value !== '') {
            printLine(`${name.padEnd(nameWidth)}  ${String(value)}`);
          }
        }
        printLine('');
      }
      printLine(`${records.length} listed`);
    },
  };
}
