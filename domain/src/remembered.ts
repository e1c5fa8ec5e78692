/** Works a result out once for each object, for as long as that object lives. The objects must never change. */
export function remembered<Source extends object, Result>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) {
      result = derive(source);
      results.set(source, result);
    }
    return result;
  };
}
