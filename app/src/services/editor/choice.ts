/** A row of a picker. */
export interface Choice<Value> {
  value: Value;
  key: string;
  title: string;
  subtitle?: string;
  code?: string;
}

export type ChoiceSearch<Value> = (query: string) => Choice<Value>[];

export const codeChoice = (code: string, title: string, subtitle?: string): Choice<string> => ({
  value: code,
  key: code,
  title,
  subtitle,
  code,
});

/** What a resolver is sure of, then what the search finds as you type, then the resolver's guesses. */
export function rankCodes(searched: string[], resolved: string[], isSure: boolean): string[] {
  return [...new Set(isSure ? [...resolved, ...searched] : [...searched, ...resolved])];
}
