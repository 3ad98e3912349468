type FaultTiming = 'beforeCall' | 'afterCall';

/**
 * Rejects each call for which `shouldFail(sql, params)` is true. With `afterCall` the statement
 * takes effect first, like a COMMIT whose result is lost.
 */
export function injectFaults(connection, shouldFail, timing: FaultTiming = 'beforeCall') {
  const wrapMethod = methodName => async (sql, params) => {
    if (!shouldFail(sql, params ?? [])) {
      return connection[methodName](sql, params);
    }
    if (timing === 'afterCall') {
      await connection[methodName](sql, params);
    }
    throw new Error('disk I/O error');
  };

  return {
    execAsync: wrapMethod('execAsync'),
    runAsync: wrapMethod('runAsync'),
    getAllAsync: wrapMethod('getAllAsync'),
  };
}
