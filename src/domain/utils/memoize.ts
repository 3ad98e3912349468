interface Cache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

/** Returns a function that calls `compute` once for each key. */
export function memoize<Key, Result>(
  compute: (key: Key) => Result,
  cache: Cache<Key, Result> = new Map(),
): (key: Key) => Result {
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** For an immutable object as the key. The result is garbage-collected with it. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoize(compute, new WeakMap<Key, Result>());
}

interface CacheNode<Result> {
  children?: WeakMap<object, CacheNode<Result>>;
  result?: Result;
}

/** Like `memoizeByIdentity`, for a function of several immutable objects. */
export function memoizeByArguments<Keys extends readonly object[], Result>(
  compute: (...keys: Keys) => Result,
): (...keys: Keys) => Result {
  const root: CacheNode<Result> = {};
  return (...keys) => {
    let node = root;
    for (const key of keys) {
      const children = (node.children ??= new WeakMap());
      node = children.get(key) ?? {};
      children.set(key, node);
    }
    return (node.result ??= compute(...keys));
  };
}
