/** Remembers the result for each text, for as long as the returned function lives. */
export function memoize<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined && !known.has(text)) known.set(text, (value = compute(text)));
    return value as Value;
  };
}
