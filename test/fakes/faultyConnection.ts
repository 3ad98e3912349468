type FaultTiming = 'beforeCall' | 'afterCall';

/**
 * Rejects each call for which `shouldFail(sql, params)` is true. With `afterCall` the statement
 * takes effect first, like a COMMIT whose result is lost.
 */
export function injectFaults(connection, shouldFail, timing: FaultTiming = 'beforeCall') {
  async function runCall(sql, params, call) {
    if (!shouldFail(sql, params)) {
      return call();
    }
    if (timing === 'afterCall') {
      await call();
    }
    throw new Error('disk I/O error');
  }

  return {
    execAsync: sql => runCall(sql, [], () => connection.execAsync(sql)),
    getAllAsync: (sql, params) => runCall(sql, params, () => connection.getAllAsync(sql, params)),
    prepareAsync: async sql => {
      const statement = await runCall(sql, [], () => connection.prepareAsync(sql));
      return { executeAsync: params => runCall(sql, params, () => statement.executeAsync(params)) };
    },
  };
}
