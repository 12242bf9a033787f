/** The mark on a 100 × 100 grid: a dollar sign inside a clock dial whose last quarter is open. */
export const LOGO = {
  backgroundColor: '#0A64E0',
  cornerRadius: 26,
  strokes: [
    { path: 'M50 19A31 31 0 1 1 19 50', color: '#FFFFFF', width: 7 },
    { path: 'M23.15 34.5h.01M34.5 23.15h.01', color: '#7CF0C4', width: 8 },
    {
      path: 'M58.2 42.6C57.2 39.7 54.1 38.2 50 38.2C45.3 38.2 41.9 40.4 41.9 43.9C41.9 52.2 58.4 47.2 58.4 55.9C58.4 59.5 54.9 61.8 50 61.8C45.6 61.8 42.4 60.1 41.4 57.1M50 33V38M50 62V67',
      color: '#FFFFFF',
      width: 5.6,
    },
  ],
};
