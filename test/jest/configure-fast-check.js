const fc = require('fast-check');

// A fixed seed makes every run repeatable. Set FAST_CHECK_SEED to try other inputs.
fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });
