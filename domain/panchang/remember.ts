/** Works out each whole-numbered case once. */
export function remember<Value extends object | number>(
  compute: (key: number) => Value,
): (key: number) => Value {
  const known = new Map<number, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}
