export function describeInEachTimeZone(defineTests) {
  describe.each(['America/Chicago', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'in %s',
    (timeZone) => {
      beforeEach(() => setTimeZone(timeZone));
      defineTests();
    }
  );
}
