export default { transform: {}, testTimeout: 120_000 };
