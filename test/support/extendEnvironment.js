/** Adds to a Jest environment the things that cannot be loaded or changed inside its sandbox. */
exports.extendEnvironment = (BaseEnvironment) =>
  class extends BaseEnvironment {
    defaultTimeZone = process.env.TZ;

    async setup() {
      await super.setup();
      const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
      Object.assign(this.global, {
        sqlite: await (globalThis.sqlitePromise ??= initializeSqlite()),
        // sqlite-wasm checks values with instanceof, so both sides need the same constructors.
        Uint8Array,
        ArrayBuffer,
        setProcessTimeZone: (timeZone) => {
          process.env.TZ = timeZone;
        },
      });
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
    }
  };
