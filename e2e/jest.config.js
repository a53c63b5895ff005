export default { transform: {}, testTimeout: 120_000, maxWorkers: 2 };
