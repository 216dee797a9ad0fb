/** Adds to a Jest environment the things that cannot be loaded or changed inside its sandbox. */
exports.extendEnvironment = (BaseEnvironment) =>
  class extends BaseEnvironment {
    defaultTimeZone = process.env.TZ;
    timers = [];

    async setup() {
      await super.setup();
      const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
      Object.assign(this.global, {
        sqlite: await (globalThis.sqlitePromise ??= initializeSqlite()),
        // sqlite-wasm checks values with instanceof, so both sides need the same constructors.
        Uint8Array,
        ArrayBuffer,
        // The phone presets replace `fetch` with one that needs native code.
        nodeFetch: fetch,
        setTimeout: (...parameters) => {
          const timer = setTimeout(...parameters);
          this.timers.push(timer);
          return timer;
        },
        setProcessTimeZone: (timeZone) => {
          process.env.TZ = timeZone;
        },
      });
    }

    /** Node's environment, unlike jsdom's, leaves a file's timers running, which delays the exit. */
    async teardown() {
      this.timers.splice(0).forEach(clearTimeout);
      await super.teardown();
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
    }
  };
