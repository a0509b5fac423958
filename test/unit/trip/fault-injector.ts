const WRITE_STATEMENT = /\b(BEGIN|INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|COMMIT)\b/;

const createPendingPromise = () => new Promise(() => {});

/**
 * Intercepts every write of `phone` to SQLite, the preferences and the photo directory, and returns the fault state.
 * `writesUntilKill` and `writesUntilDiskFull` count down per write, so either fault can occur inside a transaction.
 */
export function installFaultInjector(phone, random) {
  const faults = {
    writesUntilKill: Infinity,
    writesUntilDiskFull: Infinity,
    isKilled: false,
    killCount: 0,
    diskFullErrorCount: 0,
  };

  function killProcess() {
    faults.isKilled = true;
    faults.killCount++;
    // One time in three, the next launch is killed during its first writes as well.
    faults.writesUntilKill = random.nextBoolean(1 / 3) ? random.nextInteger(0, 2) : Infinity;
    void phone.kill();
  }

  function interceptWrite(performWrite, { needsDiskSpace }) {
    if (faults.isKilled) return createPendingPromise();
    if (needsDiskSpace && faults.writesUntilDiskFull-- <= 0) {
      faults.diskFullErrorCount++;
      throw new Error('database or disk is full');
    }
    if (faults.writesUntilKill-- > 0) return performWrite();

    // The process ends either just before or just after this write.
    if (random.nextBoolean(0.5)) performWrite();
    killProcess();
    return createPendingPromise();
  }

  function interceptMethod(service, methodName, options) {
    const method = service[methodName];
    service[methodName] = async (...args) => interceptWrite(() => method(...args), options);
  }

  interceptMethod(phone.preferences, 'setItem', { needsDiskSpace: true });
  interceptMethod(phone.preferences, 'removeItem', { needsDiskSpace: true });
  interceptMethod(phone.photos.files, 'copyIn', { needsDiskSpace: true });
  interceptMethod(phone.photos.files, 'remove', { needsDiskSpace: false });
  phone.aroundSql = (execute, { source }) =>
    WRITE_STATEMENT.test(source)
      ? interceptWrite(execute, { needsDiskSpace: !source.startsWith('BEGIN') })
      : execute();

  return faults;
}
