import { configureGlobal } from 'fast-check';

// A fixed seed keeps runs reproducible. Set PROPERTY_SEED to explore other inputs.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027) });
